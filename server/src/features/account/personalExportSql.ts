/**
 * The rows of user $1, keyed by table name. Columns are listed so that no credential and no other
 * person's contact details are exported.
 */
export const PERSONAL_EXPORT_SQL = {
  users: `
    SELECT users.id, users.name, email, is_email_verified, language, is_operator, premium_until,
      organizations.name AS home_mosque, users.created_at
    FROM users LEFT JOIN organizations ON organizations.id = home_mosque_id
    WHERE users.id = $1`,
  sessions: `
    SELECT expires_at, EXISTS (SELECT FROM push_tokens WHERE session_id = sessions.id) AS receives_push
    FROM sessions WHERE user_id = $1`,
  premium_subscriptions: `
    SELECT store, plan_id, expires_at, will_renew FROM premium_subscriptions WHERE user_id = $1`,
  follows: `
    SELECT name AS organization, follows.created_at
    FROM follows JOIN organizations ON organizations.id = organization_id WHERE user_id = $1`,
  memberships: `
    SELECT name AS organization, role
    FROM memberships JOIN organizations ON organizations.id = organization_id WHERE user_id = $1`,
  invitations: `
    SELECT name AS organization, role, status, invitations.created_at,
      CASE redeemer_id WHEN $1 THEN 'received' ELSE 'sent' END AS direction
    FROM invitations JOIN organizations ON organizations.id = organization_id
    WHERE $1 IN (inviter_id, redeemer_id)`,
  listing_requests: `
    SELECT name AS organization, kind, applicant_title, evidence, status, rejection_reason, submitted_at
    FROM listing_requests JOIN organizations ON organizations.id = organization_id
    WHERE applicant_id = $1`,
  notification_preferences: `
    SELECT name AS organization, channel, is_enabled
    FROM notification_preferences JOIN organizations ON organizations.id = organization_id
    WHERE user_id = $1`,
  messages: `
    SELECT name AS organization, audience, texts, channels, sent_at
    FROM messages LEFT JOIN organizations ON organizations.id = organization_id
    WHERE author_id = $1 ORDER BY sent_at`,
  message_receipts: `
    SELECT name AS organization, messages.type, texts, messages.sent_at, read_at
    FROM message_receipts
    JOIN messages ON messages.id = message_id
    LEFT JOIN organizations ON organizations.id = organization_id
    WHERE user_id = $1 ORDER BY message_receipts.sent_at`,
  event_marks: `
    SELECT title AS event, starts_at, kind
    FROM event_marks JOIN events ON events.id = event_id WHERE user_id = $1`,
  carpool_listings: `
    SELECT name AS destination, direction, seat_count, departs_at, origin, note,
      carpool_listings.phone, is_closed
    FROM carpool_listings JOIN organizations ON organizations.id = organization_id
    WHERE owner_id = $1`,
  carpool_offers: `
    SELECT listing_id, seat_count, note, phone, status, created_at
    FROM carpool_offers WHERE author_id = $1`,
  ideas: 'SELECT text, status, vote_count, created_at FROM ideas WHERE author_id = $1',
  idea_votes: `
    SELECT text AS idea FROM idea_votes JOIN ideas ON ideas.id = idea_id WHERE user_id = $1`,
  post_log: 'SELECT post_type, created_at FROM post_log WHERE author_id = $1',
  post_reports: `
    SELECT post_type, reason, note, created_at FROM post_reports WHERE reporter_id = $1`,
  user_blocks: `
    SELECT name, user_blocks.created_at
    FROM user_blocks JOIN users ON users.id = blocked_id WHERE blocker_id = $1`,
};
