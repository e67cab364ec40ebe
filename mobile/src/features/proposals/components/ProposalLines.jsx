import {
  calculateLineTotal,
  MAX_PROPOSAL_LINE_COUNT,
  PROPOSAL_LINE_LIMIT_MESSAGE,
  proposalLineSchema,
} from '@sunward/domain';
import {useState} from 'react';
import {
  Banner,
  Button,
  Card,
  EmptyState,
  FormTextField,
  Grid,
  MenuRow,
  RowGroup,
  Section,
  Text,
} from '../../../design-system';
import {FileTextIcon, PlusIcon, SolarPanelIcon} from '../../../design-system/icons';
import {useProducts} from '../../catalog/api';
import {AmountField} from '../../forms/AmountField';
import {ItemSheet} from '../../forms/ItemSheet';
import {useItemList} from '../../forms/useItemList';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {ProductPickerSheet} from './ProductPickerSheet';

const NEW_LINE = {description: '', quantity: 1, unitPrice: null};

function renderLineFields({control, setFocus, submit}) {
  return (
    <>
      <FormTextField
        control={control}
        name="description"
        label="Description"
        onNext={() => setFocus('quantity')}
      />
      <Grid>
        <FormTextField
          control={control}
          name="quantity"
          label="Quantity"
          keyboardType="number-pad"
          selectTextOnFocus
          onNext={() => setFocus('unitPrice')}
        />
        <AmountField
          control={control}
          name="unitPrice"
          label="Unit price"
          hint="Before tax"
          onDone={submit}
        />
      </Grid>
    </>
  );
}

function AddLineButtons({onAdd}) {
  const {data: products = []} = useProducts();
  const [isPickerOpen, setIsPickerOpen] = useState(false);

  return (
    <>
      <Grid columnCount={products.length > 0 ? 2 : 1} gap="sm">
        {products.length > 0 ? (
          <Button
            variant="tonal"
            size="medium"
            icon={SolarPanelIcon}
            label="Product"
            aria-label="Add a product"
            onPress={() => setIsPickerOpen(true)}
          />
        ) : null}
        <Button
          variant="tonal"
          size="medium"
          icon={PlusIcon}
          label="Other item"
          aria-label="Add another item"
          onPress={() => onAdd(NEW_LINE)}
        />
      </Grid>
      <ProductPickerSheet
        isOpen={isPickerOpen}
        products={products}
        onSelect={onAdd}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

export function ProposalLines({control}) {
  const {formatMoney, formatMoneyInput} = useRegionalSettings();
  const list = useItemList({control, name: 'lines'});
  const selectedLine = list.selectedItem ?? NEW_LINE;

  return (
    <Section title="Items">
      {list.error ? <Banner tone="error" isCompact title={list.error} /> : null}
      {list.items.length === 0 ? (
        <Card>
          <EmptyState
            isCompact
            icon={FileTextIcon}
            title="No items yet"
            message="Add products from the catalog, then labour and anything else."
          />
        </Card>
      ) : (
        <RowGroup>
          {list.items.map((line, index) => (
            <MenuRow
              key={index}
              title={line.description}
              subtitle={`${line.quantity} × ${formatMoney(line.unitPrice)}`}
              trailing={<Text variant="bodyBold">{formatMoney(calculateLineTotal(line))}</Text>}
              onPress={() => list.editItem(line, index)}
            />
          ))}
        </RowGroup>
      )}
      {list.items.length < MAX_PROPOSAL_LINE_COUNT ? (
        <AddLineButtons onAdd={line => list.editItem(line)} />
      ) : (
        <Banner isCompact title={PROPOSAL_LINE_LIMIT_MESSAGE} />
      )}
      <ItemSheet
        {...list.sheetProps}
        title={list.isNewItem ? 'New item' : 'Edit item'}
        submitLabel={list.isNewItem ? 'Add item' : 'Done'}
        schema={proposalLineSchema}
        defaultValues={{...selectedLine, unitPrice: formatMoneyInput(selectedLine.unitPrice)}}
        renderFields={renderLineFields}
      />
    </Section>
  );
}
