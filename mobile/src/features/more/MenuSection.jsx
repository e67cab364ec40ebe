import {useNavigation} from '@react-navigation/native';
import {MenuRow, RowGroup, Section} from '../../design-system';

/** Each of `rows` holds the `route` that it opens, and the props of its `MenuRow`. */
export function MenuSection({title, rows}) {
  const navigation = useNavigation();

  return (
    <Section title={title}>
      <RowGroup>
        {rows.map(({route, ...rowProps}) => (
          <MenuRow key={route} onPress={() => navigation.navigate(route)} {...rowProps} />
        ))}
      </RowGroup>
    </Section>
  );
}
