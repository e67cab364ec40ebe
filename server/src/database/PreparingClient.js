import pg from 'pg';

/** The comment that starts a statement which is to be prepared. */
export const PREPARED_MARKER = '/* prepared */';

// An update has one text per combination of fields, so the number of texts needs a limit.
export const MAX_STATEMENT_COUNT = 100;

/**
 * A pg client that names the marked statements, so that PostgreSQL parses and plans each of them
 * once per connection. Sequelize has no option with which to pass pg a statement name.
 */
export class PreparingClient extends pg.Client {
  #statementNames = new Map();

  #getStatementName(text) {
    const names = this.#statementNames;
    if (!names.has(text) && names.size < MAX_STATEMENT_COUNT) {
      names.set(text, `statement_${names.size}`);
    }
    return names.get(text);
  }

  query(statement, ...parameters) {
    const isMarked = typeof statement === 'string' && statement.startsWith(PREPARED_MARKER);
    const config = isMarked
      ? {text: statement, name: this.#getStatementName(statement)}
      : statement;
    return super.query(config, ...parameters);
  }
}
