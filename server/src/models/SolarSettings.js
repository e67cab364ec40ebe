import {DataTypes, Model} from 'sequelize';
import {createInternalAttribute} from './attributes.js';

/** The table has exactly one row. */
export class SolarSettings extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: {...createInternalAttribute(DataTypes.INTEGER), primaryKey: true},
        regions: DataTypes.JSON,
        importTariff: DataTypes.DOUBLE,
        exportTariff: DataTypes.DOUBLE,
        pricePerKw: DataTypes.BIGINT,
        taxPercent: DataTypes.DOUBLE,
        version: DataTypes.INTEGER,
      },
      {sequelize, tableName: 'solar_settings'},
    );
  }
}
