import {DataTypes, Model} from 'sequelize';
import {createOwnedAttributes} from './attributes.js';

/** `id` is the id of its deal, and amounts are in the currency of that deal. */
export class Proposal extends Model {
  static initialize(sequelize) {
    this.init(
      {
        ...createOwnedAttributes(),
        dealId: DataTypes.UUID,
        lines: DataTypes.JSON,
        discount: DataTypes.BIGINT,
        rebate: DataTypes.BIGINT,
        taxPercent: DataTypes.DOUBLE,
        expiresOn: DataTypes.DATEONLY,
        estimate: DataTypes.JSON,
      },
      {sequelize, tableName: 'proposals'},
    );
  }
}
