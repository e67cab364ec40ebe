import {DataTypes, Model} from 'sequelize';
import {createInternalAttribute, createSyncedAttributes} from './attributes.js';

/** What users learn about their own account. Teammates receive fewer attributes. */
export const PROFILE_ATTRIBUTES = [
  'id',
  'email',
  'name',
  'role',
  'active',
  'teamId',
  'isAdmin',
  'notifyNewLeads',
  'notifyDealUpdates',
];

export class User extends Model {
  static initialize(sequelize) {
    this.init(
      {
        ...createSyncedAttributes(),
        email: DataTypes.TEXT,
        name: DataTypes.TEXT,
        role: DataTypes.TEXT,
        active: DataTypes.BOOLEAN,
        isAdmin: DataTypes.BOOLEAN,
        notifyNewLeads: DataTypes.BOOLEAN,
        notifyDealUpdates: DataTypes.BOOLEAN,
        passwordHash: createInternalAttribute(DataTypes.TEXT),
      },
      {sequelize, tableName: 'users'},
    );
  }
}
