import {DataTypes, Model} from 'sequelize';
import {createOwnedAttributes} from './attributes.js';

export class SitePhoto extends Model {
  static initialize(sequelize) {
    this.init(
      {
        ...createOwnedAttributes(),
        dealId: DataTypes.UUID,
        label: DataTypes.TEXT,
        path: DataTypes.TEXT,
      },
      {sequelize, tableName: 'site_photos'},
    );
  }
}
