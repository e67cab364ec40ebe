import {DataTypes} from 'sequelize';

export function createIdAttribute() {
  return {type: DataTypes.UUID, primaryKey: true, defaultValue: DataTypes.UUIDV4};
}

/** Returns an attribute that no response contains. */
export function createInternalAttribute(type) {
  return {type, isInternal: true};
}

/** Returns the attributes of every synced record. */
export function createSyncedAttributes() {
  return {
    id: createIdAttribute(),
    teamId: DataTypes.UUID,
    changeVersion: createInternalAttribute(DataTypes.BIGINT),
    createdAt: DataTypes.DATE,
    updatedAt: DataTypes.DATE,
  };
}

/** Returns the attributes of a synced record that its owner and the team's managers see. */
export function createOwnedAttributes() {
  return {...createSyncedAttributes(), ownerId: DataTypes.UUID, deleted: DataTypes.BOOLEAN};
}
