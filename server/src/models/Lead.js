import {DataTypes, Model} from 'sequelize';
import {createInternalAttribute, createOwnedAttributes} from './attributes.js';

export class Lead extends Model {
  static initialize(sequelize) {
    this.init(
      {
        ...createOwnedAttributes(),
        firstName: DataTypes.TEXT,
        lastName: DataTypes.TEXT,
        company: DataTypes.TEXT,
        phone: DataTypes.TEXT,
        email: DataTypes.TEXT,
        address: DataTypes.TEXT,
        postcode: DataTypes.TEXT,
        source: DataTypes.TEXT,
        status: DataTypes.TEXT,
        systemSizeKw: DataTypes.DOUBLE,
        nextFollowUpAt: DataTypes.DATE,
        notes: DataTypes.TEXT,
        cardImagePath: DataTypes.TEXT,
        deletedAt: DataTypes.DATE,
        searchText: createInternalAttribute(DataTypes.TEXT),
      },
      {sequelize, tableName: 'leads'},
    );
  }
}
