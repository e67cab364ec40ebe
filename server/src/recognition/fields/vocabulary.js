// Lower case without accents. English first, then Portuguese, Spanish, French and German.

function createWordSet(text) {
  return new Set(text.trim().split(/\s+/));
}

export const JOB_TITLE_WORDS = createWordSet(`
  accountant administrator adviser advisor advocate agent analyst architect assistant associate attorney
  broker builder buyer ceo cfo chair chairman chef chief consultant contractor controller coo
  coordinator cto dentist designer developer director electrician engineer estimator executive
  expert founder head inspector installer lawyer lead lecturer manager officer operator owner
  partner photographer planner plumber president principal producer professor proprietor realtor
  representative scientist secretary senior solicitor specialist superintendent supervisor
  surveyor teacher technician treasurer vp
  advogado analista consultor consultora coordenador diretor diretora engenheiro gerente
  presidente representante socio vendedor abogado directora ingeniero jefe
  directeur directrice gerant ingenieur responsable berater geschaftsfuhrer inhaber leiter`);

export const LEGAL_FORM_WORDS = createWordSet(`
  co corp corporation inc incorporated limited llc llp ltd plc pte pty pvt
  ag bv eireli gmbh kg ltda ohg sarl srl`);

export const BUSINESS_WORDS = createWordSet(`
  academy agency associates association authority auto automotive bakery bank brewery builders cafe caterers catering
  center centre church clinic club college company construction consultants consulting council
  dairy dental design distributors electric electrical electronics energy engineering enterprises
  estate farm farms finance fitness foods foundation freight garage group hardware holdings homes
  hospital hotel industries institute insurance international laboratories labs law logistics
  manufacturing market marketing media medical ministry motors orchards organisation organization partners pharmacy plumbing press
  products properties publishers publishing realty resort restaurant roofing school security
  services shop software solar solutions sons storage store studio supplies supply systems
  technologies technology trading transport trust university ventures winery wines works
  comercial comercio distribuidor distribuidora eletronica empresa grupo industria informatica
  loja restaurante servicos servicios taller tienda groupe societe gruppe technik`);

export const ADDRESS_WORDS = createWordSet(`
  address apt av ave avenue blvd boulevard box building campus crescent drive floor highway hwy
  lane level office parade plaza rd road st street suite terrace unit
  avenida calle rua rue platz strasse`);

/** Words of slogans, descriptions and organisational units, which a person's name lacks. */
export const PROSE_WORDS = createWordSet(`
  all and at best by department dept division for free from in is of on our quality sales service
  since the to we with you your
  com em para por con en et pour fur und`);

export const HONORIFICS = createWordSet('dr miss mr mrs ms mx prof rev sir dra herr frau mme sra');

export const NAME_PARTICLES = createWordSet('al bin da das de del der di do dos du la le van von');

/** Mailbox names that reach a company rather than a person. */
export const ROLE_MAILBOXES = createWordSet(`
  accounts admin contact enquiries hello help info inquiries mail office reception sales service
  support team contacto contato kontakt vendas ventas`);

/** The first label of domains that say nothing about a company. */
export const PUBLIC_DOMAIN_LABELS = createWordSet(`
  aol bigpond comcast example facebook gmail gmx hotmail icloud instagram linkedin live mail msn
  optusnet outlook proton protonmail twitter yahoo yandex`);
