import {DataTypes, Model} from 'sequelize';
import {createIdAttribute} from './attributes.js';

/** `id` is the id of its product. A cleared price stays as null, so that devices receive it. */
export class ProductPrice extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: createIdAttribute(),
        price: DataTypes.BIGINT,
      },
      {sequelize, tableName: 'product_prices'},
    );
  }
}
