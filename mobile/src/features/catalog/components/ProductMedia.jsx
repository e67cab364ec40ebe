import {findProductResources} from '@sunward/domain';
import {RowGroup, Section} from '../../../design-system';
import {useResources} from '../../resources/api';
import {ResourceRow} from '../../resources/components/ResourceRow';
import {ProductVideoRow} from './ProductVideoRow';

/** The videos of `product`, and the resources that are named after it among `products`. */
export function ProductMedia({product, products}) {
  const {data: allResources = []} = useResources();
  const resources = findProductResources(allResources, product, products);

  return (
    <>
      {product.videoUrls.length > 0 ? (
        <Section title="Videos">
          <RowGroup>
            {product.videoUrls.map((url, index) => (
              <ProductVideoRow key={url} product={product} videoIndex={index} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
      {resources.length > 0 ? (
        <Section title="Documents">
          <RowGroup>
            {resources.map(resource => (
              <ResourceRow key={resource.id} resource={resource} />
            ))}
          </RowGroup>
        </Section>
      ) : null}
    </>
  );
}
