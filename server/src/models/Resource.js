import {DataTypes, Model} from 'sequelize';
import {createIdAttribute} from './attributes.js';

export class Resource extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: createIdAttribute(),
        title: DataTypes.TEXT,
        group: DataTypes.TEXT,
        kind: DataTypes.TEXT,
        url: DataTypes.TEXT,
        public: DataTypes.BOOLEAN,
        createdAt: DataTypes.DATE,
      },
      {sequelize, tableName: 'resources'},
    );
  }
}
