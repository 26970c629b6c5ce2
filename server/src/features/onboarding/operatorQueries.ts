import type { ReviewCounts } from '@riwaq/core';
import { queryRow, queryRows, type Database } from '../../database/queries';
import type { User } from '../auth/userQueries';

export function listOperators(database: Database): Promise<Pick<User, 'email' | 'language'>[]> {
  return queryRows(database, 'SELECT email, language FROM users WHERE is_operator');
}

export function countPendingReviews(database: Database): Promise<ReviewCounts> {
  return queryRow(
    database,
    `SELECT count(*) FILTER (WHERE kind = 'registration') AS registration,
            count(*) FILTER (WHERE kind = 'claim') AS claim,
            (SELECT count(DISTINCT (post_type, post_id)) FROM post_reports WHERE NOT is_dismissed)
              AS report
     FROM listing_requests WHERE status = 'pending'`,
  );
}
