export {ConnectionBanner} from '../../sync-status/ConnectionBanner';
