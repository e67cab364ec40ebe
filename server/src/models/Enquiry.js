import {DataTypes, Model} from 'sequelize';
import {createIdAttribute, createInternalAttribute} from './attributes.js';

export class Enquiry extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: createIdAttribute(),
        reference: DataTypes.TEXT,
        kind: DataTypes.TEXT,
        status: DataTypes.TEXT,
        name: DataTypes.TEXT,
        phone: DataTypes.TEXT,
        email: DataTypes.TEXT,
        message: DataTypes.TEXT,
        productId: DataTypes.UUID,
        productName: DataTypes.TEXT,
        quantity: DataTypes.INTEGER,
        postcode: DataTypes.TEXT,
        leadId: DataTypes.UUID,
        idempotencyKey: createInternalAttribute(DataTypes.TEXT),
        requestHash: createInternalAttribute(DataTypes.TEXT),
        createdAt: DataTypes.DATE,
      },
      {sequelize, tableName: 'enquiries'},
    );
  }
}
