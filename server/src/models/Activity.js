import {DataTypes, Model} from 'sequelize';
import {createInternalAttribute, createOwnedAttributes} from './attributes.js';

/** PostgreSQL generates `leadId` and `dealId` from the parent; they are never written. */
export class Activity extends Model {
  static initialize(sequelize) {
    this.init(
      {
        ...createOwnedAttributes(),
        parentType: DataTypes.TEXT,
        parentId: DataTypes.UUID,
        type: DataTypes.TEXT,
        text: DataTypes.TEXT,
        at: DataTypes.DATE,
        byUserId: DataTypes.UUID,
        leadId: createInternalAttribute(DataTypes.UUID),
        dealId: createInternalAttribute(DataTypes.UUID),
      },
      {sequelize, tableName: 'activities'},
    );
  }
}
