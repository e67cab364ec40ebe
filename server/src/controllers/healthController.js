import {queryRow} from '../database/queries.js';

export async function getHealth(_request, response) {
  await queryRow('SELECT 1');
  response.set('Cache-Control', 'no-store').json({status: 'ok'});
}
