import {DataTypes, Model} from 'sequelize';
import {createSyncedAttributes} from './attributes.js';

export class Notification extends Model {
  static initialize(sequelize) {
    this.init(
      {
        ...createSyncedAttributes(),
        userId: DataTypes.UUID,
        kind: DataTypes.TEXT,
        recordType: DataTypes.TEXT,
        recordId: DataTypes.UUID,
        title: DataTypes.TEXT,
        body: DataTypes.TEXT,
        phone: DataTypes.TEXT,
        read: DataTypes.BOOLEAN,
        at: DataTypes.DATE,
      },
      {sequelize, tableName: 'notifications'},
    );
  }
}
