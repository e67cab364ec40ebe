export {configureOrganizationCommand} from './configureOrganization.js';
export {createUserCommand} from './createUser.js';
export {deactivateUserCommand} from './deactivateUser.js';
export {issuePasswordCodeCommand} from './issuePasswordCode.js';
export {migrateCommand} from './migrate.js';
export {resetSyncCommand} from './resetSync.js';
