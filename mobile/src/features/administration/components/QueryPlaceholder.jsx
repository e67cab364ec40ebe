export {QueryPlaceholder} from '../../sync-status/QueryPlaceholder';
