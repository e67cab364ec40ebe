/** Returns the line under a lead's name: its company, or else its phone number or email. */
export function describeLeadContact(lead, formatPhone) {
  return lead.company ?? (lead.phone ? formatPhone(lead.phone) : lead.email);
}
