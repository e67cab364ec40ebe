import {ENQUIRY_DEFAULTS, enquirySchema, validateFields} from '@sunward/domain';
import {UniqueConstraintError} from 'sequelize';
import {Enquiry, Product} from '../models/index.js';
import {notifyNewEnquiry, runManagerTeamWrites} from './alerts/index.js';
import {createReference} from './enquiryReferences.js';
import {getOrganization} from './organizationService.js';
import {createRateLimiter} from './rateLimiter.js';
import {assertSameRequest} from './sync/idempotency.js';

// One address can be a trade show's Wi-Fi or a carrier's NAT, or a device with a day's backlog.
const enquiryLimiter = createRateLimiter({name: 'enquiry', maxCount: 600, windowSeconds: 3600});
const MAX_ATTEMPT_COUNT = 3;

/** Returns the reference of the enquiry that is stored under `idempotency.key`, or undefined. */
async function findStoredReference(idempotency) {
  if (!idempotency) return undefined;
  const enquiry = await Enquiry.findOne({where: {idempotencyKey: idempotency.key}, raw: true});
  assertSameRequest(enquiry, idempotency);
  return enquiry?.reference;
}

/** A product may be removed while a request waits offline; the visitor's name for it then stays. */
async function resolveProduct({productId, productName}, transaction) {
  const product =
    productId && (await Product.findByPk(productId, {transaction, lock: transaction.LOCK.SHARE}));
  return {productId: product?.id ?? null, productName: product?.name ?? productName};
}

function insertEnquiry(fields, idempotency) {
  return runManagerTeamWrites(async ({transaction, writes}) => {
    const enquiry = await Enquiry.create(
      {
        ...fields,
        ...(await resolveProduct(fields, transaction)),
        reference: createReference(),
        idempotencyKey: idempotency?.key,
        requestHash: idempotency?.requestHash,
      },
      {transaction},
    );
    await notifyNewEnquiry(writes, {enquiry});
    return enquiry.reference;
  });
}

/** A unique violation means that a parallel resend won, or that the random reference is taken. */
async function insertEnquiryOnce(fields, idempotency, attemptCount = 1) {
  try {
    return await insertEnquiry(fields, idempotency);
  } catch (error) {
    if (!(error instanceof UniqueConstraintError) || attemptCount === MAX_ATTEMPT_COUNT) {
      throw error;
    }
    const storedReference = await findStoredReference(idempotency);
    return storedReference ?? insertEnquiryOnce(fields, idempotency, attemptCount + 1);
  }
}

/** Stores a visitor's enquiry, at most once per idempotency key, and returns `{reference}`. */
export async function submitEnquiry(input, {address, idempotency}) {
  const storedReference = await findStoredReference(idempotency);
  if (storedReference) return {reference: storedReference};

  await enquiryLimiter.consume(address);
  const {region} = await getOrganization();
  const fields = {
    ...ENQUIRY_DEFAULTS,
    ...validateFields(enquirySchema, input, {regions: [region]}),
  };
  return {reference: await insertEnquiryOnce(fields, idempotency)};
}
