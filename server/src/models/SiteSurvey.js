import {DataTypes, Model} from 'sequelize';
import {createOwnedAttributes} from './attributes.js';

/** `id` is the id of its deal. */
export class SiteSurvey extends Model {
  static initialize(sequelize) {
    this.init(
      {
        ...createOwnedAttributes(),
        dealId: DataTypes.UUID,
        roofType: DataTypes.TEXT,
        storeyCount: DataTypes.INTEGER,
        orientation: DataTypes.TEXT,
        shading: DataTypes.TEXT,
        phaseCount: DataTypes.INTEGER,
        notes: DataTypes.TEXT,
      },
      {sequelize, tableName: 'site_surveys'},
    );
  }
}
