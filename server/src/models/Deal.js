import {DataTypes, Model} from 'sequelize';
import {createOwnedAttributes} from './attributes.js';

export class Deal extends Model {
  static initialize(sequelize) {
    this.init(
      {
        ...createOwnedAttributes(),
        leadId: DataTypes.UUID,
        title: DataTypes.TEXT,
        value: DataTypes.BIGINT,
        currency: DataTypes.TEXT,
        stage: DataTypes.TEXT,
        probability: DataTypes.INTEGER,
        expectedCloseAt: DataTypes.DATEONLY,
        lostReason: DataTypes.TEXT,
        closedAt: DataTypes.DATE,
      },
      {sequelize, tableName: 'deals'},
    );
  }
}
