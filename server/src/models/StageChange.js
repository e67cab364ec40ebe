import {DataTypes, Model} from 'sequelize';
import {createOwnedAttributes} from './attributes.js';

export class StageChange extends Model {
  static initialize(sequelize) {
    this.init(
      {
        ...createOwnedAttributes(),
        dealId: DataTypes.UUID,
        from: {type: DataTypes.TEXT, field: 'from_stage'},
        to: {type: DataTypes.TEXT, field: 'to_stage'},
        byUserId: DataTypes.UUID,
        at: DataTypes.DATE,
      },
      {sequelize, tableName: 'stage_changes'},
    );
  }
}
