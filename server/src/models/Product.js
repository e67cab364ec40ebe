import {DataTypes, Model} from 'sequelize';
import {createIdAttribute} from './attributes.js';

export class Product extends Model {
  static initialize(sequelize) {
    this.init(
      {
        id: createIdAttribute(),
        name: DataTypes.TEXT,
        category: DataTypes.TEXT,
        description: DataTypes.TEXT,
        specs: DataTypes.JSON,
        imagePaths: DataTypes.ARRAY(DataTypes.TEXT),
        videoUrls: DataTypes.ARRAY(DataTypes.TEXT),
        createdAt: DataTypes.DATE,
      },
      {sequelize, tableName: 'products'},
    );
  }
}
