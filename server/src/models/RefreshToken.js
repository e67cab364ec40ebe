import {DataTypes, Model} from 'sequelize';

export class RefreshToken extends Model {
  static initialize(sequelize) {
    this.init(
      {
        tokenHash: {type: DataTypes.TEXT, primaryKey: true},
        sessionId: DataTypes.UUID,
        predecessorHash: DataTypes.TEXT,
      },
      {sequelize, tableName: 'refresh_tokens'},
    );
  }
}
