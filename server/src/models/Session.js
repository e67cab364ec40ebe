import {DataTypes, Model} from 'sequelize';
import {createIdAttribute} from './attributes.js';

export class Session extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: createIdAttribute(),
        userId: DataTypes.UUID,
        expiresAt: DataTypes.DATE,
      },
      {sequelize, tableName: 'sessions'},
    );
  }
}
