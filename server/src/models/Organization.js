import {DataTypes, Model} from 'sequelize';
import {createInternalAttribute} from './attributes.js';

/** The table has exactly one row. */
export class Organization extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: {...createInternalAttribute(DataTypes.INTEGER), primaryKey: true},
        name: DataTypes.TEXT,
        region: DataTypes.TEXT,
        timeZone: DataTypes.TEXT,
        currency: DataTypes.TEXT,
        storeUrl: DataTypes.TEXT,
        supportContact: DataTypes.TEXT,
        privacyUrl: DataTypes.TEXT,
        syncEpoch: createInternalAttribute(DataTypes.UUID),
      },
      {sequelize, tableName: 'organization'},
    );
  }
}
