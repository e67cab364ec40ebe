import {
  MAX_PROPOSAL_LINE_COUNT,
  PROPOSAL_LINE_LIMIT_MESSAGE,
  proposalLineSchema,
} from '@sunward/domain';
import {
  Banner,
  Card,
  EmptyState,
  FormTextField,
  Grid,
  RowGroup,
  Section,
} from '../../../design-system';
import {FileTextIcon} from '../../../design-system/icons';
import {AmountField} from '../../forms/AmountField';
import {ItemSheet} from '../../forms/ItemSheet';
import {useItemList} from '../../forms/useItemList';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {AddLineButtons} from './AddLineButtons';
import {ProposalLineRow} from './ProposalLineRow';

const NEW_LINE = {description: '', quantity: 1, unitPrice: null};

function renderLineFields({control, setFocus, submit}, currency) {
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
          currency={currency}
          hint="Before tax"
          onDone={submit}
        />
      </Grid>
    </>
  );
}

export function ProposalLines({control, currency, canUseDefaultPrices}) {
  const {formatMoneyInput} = useRegionalSettings();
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
            <ProposalLineRow
              key={index}
              line={line}
              currency={currency}
              onPress={() => list.editItem(line, index)}
            />
          ))}
        </RowGroup>
      )}
      {list.items.length < MAX_PROPOSAL_LINE_COUNT ? (
        <AddLineButtons
          canUseDefaultPrices={canUseDefaultPrices}
          onAddProduct={line => list.editItem(line)}
          onAddOther={() => list.editItem(NEW_LINE)}
        />
      ) : (
        <Banner isCompact title={PROPOSAL_LINE_LIMIT_MESSAGE} />
      )}
      <ItemSheet
        {...list.sheetProps}
        title={list.isNewItem ? 'New item' : 'Edit item'}
        submitLabel={list.isNewItem ? 'Add item' : 'Done'}
        schema={proposalLineSchema}
        context={{currency}}
        defaultValues={{
          ...selectedLine,
          unitPrice: formatMoneyInput(selectedLine.unitPrice, currency),
        }}
        renderFields={form => renderLineFields(form, currency)}
      />
    </Section>
  );
}
