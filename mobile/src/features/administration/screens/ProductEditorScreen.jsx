import {listProductCategories, PRODUCT_DEFAULTS, productFormSchema} from '@sunward/domain';
import {useState} from 'react';
import {useSelector} from 'react-redux';
import {v4 as createUuid} from 'uuid';
import {Button, FormScreen, FormTextField, showToast} from '../../../design-system';
import {getChangedFields} from '../../../utils/getChangedFields';
import {useProducts} from '../../catalog/api';
import {AmountField} from '../../forms/AmountField';
import {DiscardPrompt} from '../../forms/DiscardPrompt';
import {useValidatedForm} from '../../forms/useValidatedForm';
import {useRegionalSettings} from '../../organization/useRegionalSettings';
import {selectProductPrice} from '../../proposals/productPrices';
import {ConnectionBanner} from '../../sync-status/ConnectionBanner';
import {
  useCreateProductMutation,
  useGetProductForEditingQuery,
  useUpdateProductMutation,
} from '../catalogApi';
import {FormPlaceholder} from '../components/FormPlaceholder';
import {ProductImagesField} from '../components/ProductImagesField';
import {ProductSpecsField} from '../components/ProductSpecsField';
import {ProductVideosField} from '../components/ProductVideosField';
import {SuggestedTextField} from '../components/SuggestedTextField';
import {useFileUpload} from '../useFileUpload';

function toFormValues({specs, price, ...product}, formatMoneyInput) {
  const specRows = Object.entries(specs).map(([name, value]) => ({name, value}));
  return {...product, specRows, price: formatMoneyInput(price)};
}

function toProductFields({specRows, ...fields}) {
  return {...fields, specs: Object.fromEntries(specRows.map(row => [row.name, row.value]))};
}

function ProductEditor({navigation, title, product}) {
  const {formatMoneyInput} = useRegionalSettings();
  const {data: products = []} = useProducts();
  const price = useSelector(state => selectProductPrice(state, product?.id));
  const [baseProduct] = useState(() => ({
    ...(product ?? {...PRODUCT_DEFAULTS, id: createUuid(), name: '', category: ''}),
    price,
  }));
  const [createProduct] = useCreateProductMutation();
  const [updateProduct] = useUpdateProductMutation();
  const imageUpload = useFileUpload();
  const videoUpload = useFileUpload();
  const isUploading = imageUpload.isUploading || videoUpload.isUploading;

  const form = useValidatedForm({
    schema: productFormSchema,
    defaultValues: toFormValues(baseProduct, formatMoneyInput),
    onSubmit(values) {
      const fields = toProductFields(values);
      return product
        ? updateProduct({id: product.id, ...getChangedFields(baseProduct, fields)}).unwrap()
        : createProduct(fields).unwrap();
    },
    onSaved({name}) {
      showToast({message: `${name} is in the catalog`, tone: 'success'});
      navigation.goBack();
    },
  });
  const {control} = form;

  return (
    <FormScreen
      title={title}
      onBack={navigation.goBack}
      banner={<ConnectionBanner form={form} />}
      footer={
        <Button
          label={product ? 'Save product' : 'Publish product'}
          isLoading={form.isSubmitting}
          isDisabled={isUploading}
          onPress={form.submit}
        />
      }>
      <FormTextField
        control={control}
        name="name"
        label="Name"
        onNext={() => form.setFocus('category')}
      />
      <SuggestedTextField
        control={control}
        name="category"
        label="Category"
        suggestions={listProductCategories(products)}
        onNext={() => form.setFocus('price')}
      />
      <AmountField
        control={control}
        name="price"
        label="Price before tax"
        hint="Optional. Used in proposals; visitors never see it."
      />
      <FormTextField control={control} name="description" label="Description" multiline />
      <ProductImagesField form={form} upload={imageUpload} />
      <ProductSpecsField form={form} />
      <ProductVideosField form={form} upload={videoUpload} />
      <DiscardPrompt hasUnsavedChanges={form.hasUnsavedChanges || isUploading} />
    </FormScreen>
  );
}

export function ProductEditorScreen({navigation, route}) {
  const productId = route.params?.productId;
  const productQuery = useGetProductForEditingQuery(productId, {skip: !productId});
  const title = productId ? 'Edit product' : 'New product';

  if (productId && !productQuery.data) {
    return <FormPlaceholder title={title} query={productQuery} onBack={navigation.goBack} />;
  }
  return <ProductEditor navigation={navigation} title={title} product={productQuery.data} />;
}
