const PREVIEW_COUNT = 3;

/**
 * Returns the list items for `groups`: a heading, then an item per record. A lone group is listed
 * whole; with several, each shows its first records and its heading offers the rest.
 */
export function listSearchItems(groups) {
  return groups.flatMap(group => {
    const records = groups.length > 1 ? group.records.slice(0, PREVIEW_COUNT) : group.records;
    const hasMore = records.length < group.records.length;
    return [
      {id: group.type, type: 'heading', group, hasMore},
      ...records.map(record => ({id: record.id, type: group.type, record})),
    ];
  });
}
