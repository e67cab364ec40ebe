import {allowEmpty, createTextField, isSupportedRegion, validateFields} from '@sunward/domain';
import {object} from 'yup';
import {ApiError} from '../errors.js';
import {ScanQueueFullError, ScanTimeoutError} from '../recognition/scanPool.js';
import {validateImage} from './imageValidation.js';
import {createRateLimiter} from './rateLimiter.js';

const BUSY_RETRY_AFTER_SECONDS = 5;
const scanLimiter = createRateLimiter({name: 'scan', maxCount: 120, windowSeconds: 60});

// Devices also report regions without a numbering plan, such as 419, so any short code is valid.
const scanSchema = object({region: allowEmpty(createTextField(3))});

class ScanUnavailableError extends ApiError {
  constructor(code, message) {
    super(503, code, message);
    this.retryAfterSeconds = BUSY_RETRY_AFTER_SECONDS;
  }
}

function translatePoolError(error) {
  if (error instanceof ScanQueueFullError) {
    return new ScanUnavailableError('scan_busy', 'Card reading is busy – try again in a moment');
  }
  if (error instanceof ScanTimeoutError) {
    return new ScanUnavailableError('scan_timeout', 'Reading the card took too long – try again');
  }
  return error;
}

/** Returns the ScanResult of `imageBytes`. Neither the photo nor its text is stored. */
export async function scanCard({user, organization}, {scanPool, imageBytes, input}) {
  await scanLimiter.consume(user.id);
  const {region} = validateFields(scanSchema, input);
  await validateImage(imageBytes);
  const regions = [region?.toUpperCase(), organization.region].filter(isSupportedRegion);
  try {
    return await scanPool.scanCard(imageBytes, regions);
  } catch (error) {
    throw translatePoolError(error);
  }
}
