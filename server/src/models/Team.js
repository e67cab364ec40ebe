import {DataTypes, Model} from 'sequelize';
import {createIdAttribute, createInternalAttribute} from './attributes.js';

export class Team extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: createIdAttribute(),
        name: DataTypes.TEXT,
        changeVersion: createInternalAttribute(DataTypes.BIGINT),
        purgedVersion: createInternalAttribute(DataTypes.BIGINT),
      },
      {sequelize, tableName: 'teams'},
    );
  }
}
