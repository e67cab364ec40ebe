import {
  createIntegerField,
  requireValue,
  solarSettingsSchema,
  validateFields,
} from '@sunward/domain';
import {getPublicAttributes} from '../database/sqlFragments.js';
import {ConflictError} from '../errors.js';
import {SolarSettings} from '../models/index.js';

const MAX_VERSION = 1_000_000_000;

const replaceSettingsSchema = solarSettingsSchema.shape({
  version: requireValue(
    createIntegerField({min: 0, max: MAX_VERSION}),
    'Send the version of the last read',
  ),
});

export function getSolarSettings() {
  return SolarSettings.findOne({attributes: getPublicAttributes(SolarSettings), raw: true});
}

/** Replaces the settings and returns them, or throws a 409 if they changed since `input.version`. */
export async function replaceSolarSettings(input) {
  const {version, ...values} = validateFields(replaceSettingsSchema, input);
  const [rowCount] = await SolarSettings.update(
    {...values, version: version + 1},
    {where: {version}},
  );
  const settings = await getSolarSettings();
  if (rowCount === 0) throw new ConflictError(settings, 'Someone else changed these settings');
  return settings;
}
