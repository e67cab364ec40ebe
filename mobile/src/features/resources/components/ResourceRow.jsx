import {useNavigation} from '@react-navigation/native';
import {RESOURCE_KIND_LABELS} from '@sunward/domain';
import {Icon, MenuRow} from '../../../design-system';
import {CirclePlayIcon, FileTextIcon, GlobeIcon, LockIcon} from '../../../design-system/icons';
import {ROUTES} from '../../../navigation/routeNames';
import {joinDetails} from '../../../utils/formatText';

const APPEARANCE_BY_KIND = {
  pdf: {icon: FileTextIcon, tone: 'primary'},
  link: {icon: GlobeIcon, tone: 'info'},
  video: {icon: CirclePlayIcon, tone: 'warning'},
};

export function ResourceRow({resource}) {
  const navigation = useNavigation();
  const {title, kind} = resource;

  return (
    <MenuRow
      {...APPEARANCE_BY_KIND[kind]}
      title={title}
      subtitle={joinDetails(RESOURCE_KIND_LABELS[kind], resource.public ? null : 'Team only')}
      trailing={resource.public ? null : <Icon icon={LockIcon} size={16} />}
      onPress={() => navigation.navigate(ROUTES.resourceViewer, {resource})}
    />
  );
}
