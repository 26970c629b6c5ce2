-- Rows that release 0.1.0 stored on 8 January 2027, from `pg_dump --data-only --column-inserts`.
-- Triggers recompute ideas.vote_count, register_counts and assignment_totals.
-- Never edit this file to suit a later schema.

INSERT INTO organizations (id, type, name, slug, listing_status, is_claimed, open_street_map_id, about, address, phone, website, youtube_channel_id, mixlr_username, latitude, longitude, time_zone, calculation, hijri_offset_days, iqamah_rules, jumuah_schedules, special_prayers, timetable_updated_at, created_at, alternate_names) VALUES
  ('00000000-0000-4000-8000-000000000002', 'school', 'Noor Academy', 'noor-academy-00000000', 'listed', true, NULL, '', '1 Dock Road', '', '', NULL, NULL, 51.52, -0.06, 'Europe/London', '{"method": "MoonsightingCommittee", "asrSchool": "standard"}', 0, '[]', '[]', '[]', NULL, '2027-01-08 12:26:37.975+00', ''),
  ('00000000-0000-4000-8000-000000000001', 'mosque', 'Masjid an-Noor', 'masjid-an-noor-00000000', 'listed', true, NULL, '## Welcome', '1 Dock Road', '020 7946 0000', 'https://example.org', 'UCaaaaaaaaaaaaaaaaaaaaaa', 'annoor', 51.52, -0.06, 'Europe/London', '{"method": "MoonsightingCommittee", "asrSchool": "hanafi", "offsetMinutes": {"maghrib": 3}, "highLatitudeRule": "automatic"}', 1, '[{"kind": "fixed", "time": "13:00", "prayer": "dhuhr", "startDate": "2027-01-01"}, {"kind": "offset", "prayer": "isha", "startDate": "2027-01-01", "offsetMinutes": 10, "roundingMinutes": 5}]', '[{"times": ["12:45"], "endDate": null, "startDate": "2027-01-01"}]', '[{"id": "00000000-0000-4000-8000-000000000011", "name": "Eid", "times": ["08:30"], "endDate": "2027-03-10", "startDate": "2027-03-10"}]', '2027-01-08 12:26:38.447+00', '2027-01-08 12:26:35.616+00', '');

INSERT INTO programs (id, organization_id, name, description, is_accepting_applications, is_archived) VALUES
  ('00000000-0000-4000-8000-000000000020', '00000000-0000-4000-8000-000000000002', 'Hifz', '', true, false);

INSERT INTO classes (id, organization_id, program_id, name, capacity, is_archived) VALUES
  ('00000000-0000-4000-8000-000000000021', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000020', 'Hifz 1', 20, false);

INSERT INTO users (id, email, name, password_hash, language, is_email_verified, is_operator, home_mosque_id, premium_until, created_at) VALUES
  ('00000000-0000-4000-8000-000000000004', 'teacher@example.org', 'Idris Bello', '$argon2id$v=19$m=19456,t=2,p=1$16u+QjFRqJZoq234d561MQ$37H9BINJPjPxPY6GPus58nc9YsiNxtmwuGSq7e1gk/U', 'en', true, false, NULL, NULL, '2027-01-08 12:26:29.488+00'),
  ('00000000-0000-4000-8000-000000000003', 'admin@example.org', 'Safiya Malik', '$argon2id$v=19$m=19456,t=2,p=1$utDwCfoWKuiO/WCd4DpPGg$l1RwWUAfxIekV9ZCGtQOptHV9fPcii4+MX141MqfEoQ', 'en', true, true, NULL, NULL, '2027-01-08 12:26:28.844+00'),
  ('00000000-0000-4000-8000-000000000006', 'alumnus@example.org', 'طارق عزيز', '$argon2id$v=19$m=19456,t=2,p=1$IceWYlHawSb72Ml49/yKkw$iQJDu7NpkmKqDz5haU/+fiwVpGJXpTlKyRYV/q3p3lM', 'ar', true, false, NULL, NULL, '2027-01-08 12:26:30.118+00'),
  ('00000000-0000-4000-8000-000000000005', 'parent@example.org', 'Huda Mansour', '$argon2id$v=19$m=19456,t=2,p=1$DCMKRCO1NOIHkdxgkY9Wxg$nZ+n8xxeLScMHSj5+YX7lGb0esPV8k8/J9WHZMMwEFk', 'en', true, false, NULL, '2028-01-01 00:00:00+00', '2027-01-08 12:26:29.802+00');

INSERT INTO memberships (organization_id, user_id, role) VALUES
  ('00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000003', 'mosque_admin'),
  ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000003', 'school_admin'),
  ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000004', 'teacher'),
  ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000003', 'teacher'),
  ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000006', 'student'),
  ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000005', 'parent');

INSERT INTO sections (id, organization_id, class_id, name, class_teacher_id, teacher_role, is_archived) VALUES
  ('00000000-0000-4000-8000-000000000022', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000021', 'Section A', '00000000-0000-4000-8000-000000000004', 'teacher', false);

INSERT INTO students (id, organization_id, section_id, status, name, search_name, date_of_birth, emergency_phone, medical_note) VALUES
  ('00000000-0000-4000-8000-000000000024', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000022', 'alumni', 'طارق عزيز', 'طارق عزيز', NULL, '', 'Asthma'),
  ('00000000-0000-4000-8000-000000000027', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000022', 'active', 'Aisha Mansour', 'aisha mansour', '2016-03-14', '07700 900123', '');

INSERT INTO applications (id, organization_id, program_id, applicant_id, student_name, date_of_birth, relation, phone, note, status, decision_note, student_id, submitted_at) VALUES
  ('00000000-0000-4000-8000-000000000026', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000020', '00000000-0000-4000-8000-000000000005', 'Aisha Mansour', '2016-03-14', 'mother', '07700 900123', '', 'accepted', '', '00000000-0000-4000-8000-000000000027', '2027-01-08 12:26:39.413+00');

INSERT INTO subjects (id, organization_id, class_id, name, teacher_id, teacher_role, syllabus, author, is_archived) VALUES
  ('00000000-0000-4000-8000-000000000023', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000021', 'Tajwid', '00000000-0000-4000-8000-000000000004', 'teacher', 'The rules of nun', 'Al-Jamzuri', false);

INSERT INTO assignments (id, organization_id, section_id, cycle, kind, surah, ayah_from, ayah_to, subject_id, description, full_marks, deduct_per_mistake, due_date) VALUES
  ('00000000-0000-4000-8000-000000000031', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000022', 'daily', 'quran', 67, 1, 5, NULL, '', 10, 0.50, '2027-01-06');

INSERT INTO assignment_results (organization_id, assignment_id, student_id, mistake_count, score, behaviour, note, surah, ayah_from, ayah_to, marked_at) VALUES
  ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000031', '00000000-0000-4000-8000-000000000027', 4, 8.00, 'good', '', NULL, NULL, NULL, '2027-01-08 12:26:39.618+00');

INSERT INTO attendance (organization_id, student_id, section_id, subject_id, date, status, versions) VALUES
  ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000024', '00000000-0000-4000-8000-000000000022', NULL, '2027-01-07', 'present', '{00000000-0000-4000-8000-000000000030}'),
  ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000027', '00000000-0000-4000-8000-000000000022', NULL, '2027-01-07', 'absent', '{00000000-0000-4000-8000-000000000030}');

INSERT INTO events (id, organization_id, series_id, title, description, venue, is_off_site, latitude, longitude, starts_at, ends_at, is_cancelled) VALUES
  ('00000000-0000-4000-8000-000000000012', '00000000-0000-4000-8000-000000000001', NULL, 'Family evening', 'Bring a dish.', '', false, 51.52, -0.06, '2027-01-16 18:00:00+00', '2027-01-16 20:00:00+00', false);

INSERT INTO carpool_listings (id, owner_id, organization_id, event_id, direction, seat_count, departs_at, origin, note, phone, is_closed) VALUES
  ('00000000-0000-4000-8000-000000000013', '00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000012', 'offer', 3, '2027-01-16 17:30:00+00', 'Bow', '', '07700 900123', false);

INSERT INTO carpool_offers (id, listing_id, author_id, seat_count, note, phone, status, created_at) VALUES
  ('00000000-0000-4000-8000-000000000014', '00000000-0000-4000-8000-000000000013', '00000000-0000-4000-8000-000000000004', 1, 'By the station', '', 'accepted', '2027-01-08 12:26:38.582+00');

INSERT INTO delegations (id, organization_id, absent_teacher_id, substitute_id, teacher_role, start_date, end_date, note) VALUES
  ('00000000-0000-4000-8000-000000000029', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000003', 'teacher', '2027-01-21', '2027-01-22', 'Umrah');

INSERT INTO email_tokens (token_hash, user_id, purpose, expires_at) VALUES
  ('\xc8d3d4784937b55adf863182236bc0cd38220b1cd33c1b5242d088f13eb29d42', '00000000-0000-4000-8000-000000000006', 'reset_password', '2027-01-08 13:26:39.984+00');

INSERT INTO enrolments (id, organization_id, student_id, section_id, joined_on, left_on, leave_reason) OVERRIDING SYSTEM VALUE VALUES
  (1, '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000024', '00000000-0000-4000-8000-000000000022', '2025-09-01', '2027-01-08', 'graduated'),
  (2, '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000027', '00000000-0000-4000-8000-000000000022', '2027-01-04', NULL, NULL);

INSERT INTO event_marks (event_id, kind, user_id) VALUES
  ('00000000-0000-4000-8000-000000000012', 'bookmark', '00000000-0000-4000-8000-000000000005');

INSERT INTO terms (id, organization_id, name, start_date, end_date) VALUES
  ('00000000-0000-4000-8000-000000000016', '00000000-0000-4000-8000-000000000002', 'Spring term', '2027-01-04', '2027-02-26');

INSERT INTO exams (id, organization_id, term_id, name, date, max_marks) VALUES
  ('00000000-0000-4000-8000-000000000033', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000016', 'Entry test', '2027-01-05', 50);

INSERT INTO facilities (id, organization_id, kind, name, sort_index) VALUES
  ('00000000-0000-4000-8000-000000000007', '00000000-0000-4000-8000-000000000001', 'step_free', '', 1);

INSERT INTO fees (id, organization_id, class_id, name, amount, frequency, due_day, bills_from, stopped_on, processed_on) VALUES
  ('00000000-0000-4000-8000-000000000034', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000021', 'Tuition', 3000, 'monthly', 15, '2027-01-04', NULL, '2027-01-08');

INSERT INTO fee_charges (id, organization_id, fee_id, student_id, term_id, period_key, period_start, due_date, amount, paid_amount, waived_on, waiver_reason, is_cancelled, is_overdue_notified) VALUES
  ('00000000-0000-4000-8000-000000000043', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000034', '00000000-0000-4000-8000-000000000024', '00000000-0000-4000-8000-000000000016', '2027-01', '2027-01-04', '2027-01-15', 3000, 0, NULL, '', false, false),
  ('00000000-0000-4000-8000-000000000035', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000034', '00000000-0000-4000-8000-000000000027', '00000000-0000-4000-8000-000000000016', '2027-01', '2027-01-04', '2027-01-15', 3000, 1000, NULL, '', false, false),
  ('00000000-0000-4000-8000-000000000044', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000034', '00000000-0000-4000-8000-000000000027', '00000000-0000-4000-8000-000000000016', '2027-02', '2027-02-01', '2027-02-15', 3000, 0, '2027-01-08', 'Bursary', false, false);

INSERT INTO fee_payments (id, organization_id, charge_id, receipt_number, amount, method, paid_on, note, recorded_by, reversed_on, reversal_reason) VALUES
  ('00000000-0000-4000-8000-000000000036', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000035', 1, 1000, 'cash', '2027-01-07', '', '00000000-0000-4000-8000-000000000003', NULL, '');

INSERT INTO follows (user_id, organization_id, created_at) VALUES
  ('00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000001', '2027-01-08 12:26:38.457+00');

INSERT INTO images (id, organization_id, full_data, thumbnail_data) VALUES
  ('00000000-0000-4000-8000-000000000045', '00000000-0000-4000-8000-000000000001', '\xffd8ffdb0043000604040504040605050506060607090e0909080809120d0d0a0e1512161615121414171a211c17181f1914141d271d1f2223252525161c292c28242b21242524ffdb00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424ffc20011080001000103012200021101031101ffc4001500010100000000000000000000000000000006ffc4001501010100000000000000000000000000000506ffda000c030100021003100000019b01cdff00ffc40014100100000000000000000000000000000000ffda00080101000105027fffc40014110100000000000000000000000000000000ffda0008010301013f017fffc40014110100000000000000000000000000000000ffda0008010201013f017fffc40014100100000000000000000000000000000000ffda0008010100063f027fffc40014100100000000000000000000000000000000ffda0008010100013f217fffda000c03010002000300000010f3ffc40014110100000000000000000000000000000000ffda0008010301013f107fffc40014110100000000000000000000000000000000ffda0008010201013f107fffc40014100100000000000000000000000000000000ffda0008010100013f107fffd9', '\xffd8ffdb0043000604040504040605050506060607090e0909080809120d0d0a0e1512161615121414171a211c17181f1914141d271d1f2223252525161c292c28242b21242524ffdb00430106060609080911090911241814182424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424242424ffc20011080001000103012200021101031101ffc4001500010100000000000000000000000000000006ffc4001501010100000000000000000000000000000506ffda000c030100021003100000019b01cdff00ffc40014100100000000000000000000000000000000ffda00080101000105027fffc40014110100000000000000000000000000000000ffda0008010301013f017fffc40014110100000000000000000000000000000000ffda0008010201013f017fffc40014100100000000000000000000000000000000ffda0008010100063f027fffc40014100100000000000000000000000000000000ffda0008010100013f217fffda000c03010002000300000010f3ffc40014110100000000000000000000000000000000ffda0008010301013f107fffc40014110100000000000000000000000000000000ffda0008010201013f107fffc40014100100000000000000000000000000000000ffda0008010100013f107fffd9');

INSERT INTO gallery_items (id, organization_id, image_id, caption, sort_index) VALUES
  ('00000000-0000-4000-8000-000000000009', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000045', 'The hall', 0);

INSERT INTO grades (organization_id, letter, min_pct) VALUES
  ('00000000-0000-4000-8000-000000000002', 'Pass', 50.0),
  ('00000000-0000-4000-8000-000000000002', 'Fail', 0.0);

INSERT INTO guardians (id, organization_id, name, phone, email) VALUES
  ('00000000-0000-4000-8000-000000000046', '00000000-0000-4000-8000-000000000002', 'Huda Mansour', '07700 900123', 'parent@example.org');

INSERT INTO holidays (id, organization_id, name, start_date, end_date) VALUES
  ('00000000-0000-4000-8000-000000000017', '00000000-0000-4000-8000-000000000002', 'Half term', '2027-02-15', '2027-02-19');

INSERT INTO ideas (id, author_id, text, status, vote_count, created_at) VALUES
  ('00000000-0000-4000-8000-000000000015', '00000000-0000-4000-8000-000000000004', 'A widget', 'open', 0, '2027-01-08 12:26:38.665+00');

INSERT INTO idea_votes (idea_id, user_id) VALUES
  ('00000000-0000-4000-8000-000000000015', '00000000-0000-4000-8000-000000000005');

INSERT INTO interview_slots (id, organization_id, teacher_id, teacher_role, starts_at, ends_at, location) VALUES
  ('00000000-0000-4000-8000-000000000047', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000004', 'teacher', '2027-01-16 10:00:00+00', '2027-01-16 10:10:00+00', 'Room 2');

INSERT INTO interviews (id, organization_id, teacher_id, student_id, parent_id, status, starts_at, ends_at, location, note, next_reminder_at) VALUES
  ('00000000-0000-4000-8000-000000000041', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000004', '00000000-0000-4000-8000-000000000027', '00000000-0000-4000-8000-000000000005', 'confirmed', '2027-01-16 10:00:00+00', '2027-01-16 10:10:00+00', 'Room 2', '', '2027-01-15 10:00:00+00');

INSERT INTO invitations (id, organization_id, role, email, code, status, inviter_id, redeemer_id, created_at, expires_at) VALUES
  ('00000000-0000-4000-8000-000000000018', '00000000-0000-4000-8000-000000000002', 'teacher', 'teacher@example.org', 'Q8XCB9MEX6', 'accepted', '00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000004', '2027-01-08 12:26:38.782+00', '2027-01-22 12:26:38.782+00'),
  ('00000000-0000-4000-8000-000000000019', '00000000-0000-4000-8000-000000000002', 'teacher', 'admin@example.org', 'USGHY7EFPQ', 'accepted', '00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000003', '2027-01-08 12:26:38.851+00', '2027-01-22 12:26:38.851+00'),
  ('00000000-0000-4000-8000-000000000025', '00000000-0000-4000-8000-000000000002', 'student', 'alumnus@example.org', 'T93VFNWPNJ', 'accepted', '00000000-0000-4000-8000-000000000003', '00000000-0000-4000-8000-000000000006', '2027-01-08 12:26:39.143+00', '2027-01-22 12:26:39.143+00');

INSERT INTO invitation_students (organization_id, invitation_id, student_id) VALUES
  ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000025', '00000000-0000-4000-8000-000000000024');

INSERT INTO library_categories (id, organization_id, name) VALUES
  ('00000000-0000-4000-8000-000000000037', '00000000-0000-4000-8000-000000000002', 'Hadith');

INSERT INTO library_locations (id, organization_id, name) VALUES
  ('00000000-0000-4000-8000-000000000038', '00000000-0000-4000-8000-000000000002', 'Shelf 1');

INSERT INTO library_items (id, organization_id, title, author, search_text, category_id, location_id, copy_count, loaned_count, is_archived) VALUES
  ('00000000-0000-4000-8000-000000000039', '00000000-0000-4000-8000-000000000002', 'Forty Hadith', 'An-Nawawi', 'forty hadith an nawawi', '00000000-0000-4000-8000-000000000037', '00000000-0000-4000-8000-000000000038', 2, 1, false);

INSERT INTO library_acquisitions (id, organization_id, item_id, acquired_on, copy_count, source, supplier, cost) VALUES
  ('00000000-0000-4000-8000-000000000039', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000039', '2027-01-04', 2, 'purchase', '', 1200);

INSERT INTO library_loans (id, organization_id, item_id, student_id, lent_on, due_date, renewal_count, closed_on, outcome) VALUES
  ('00000000-0000-4000-8000-000000000040', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000039', '00000000-0000-4000-8000-000000000027', '2027-01-08', '2027-01-22', 0, NULL, NULL);

INSERT INTO listing_requests (id, kind, organization_id, applicant_id, applicant_title, evidence, status, rejection_reason, submitted_at) VALUES
  ('00000000-0000-4000-8000-000000000048', 'registration', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000003', 'Secretary', 'Ring the office.', 'approved', '', '2027-01-08 12:26:37.975+00'),
  ('00000000-0000-4000-8000-000000000049', 'registration', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000003', 'Secretary', 'Ring the office.', 'approved', '', '2027-01-08 12:26:35.616+00');

INSERT INTO marks (organization_id, exam_id, student_id, subject_id, section_id, score) VALUES
  ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000033', '00000000-0000-4000-8000-000000000027', '00000000-0000-4000-8000-000000000023', '00000000-0000-4000-8000-000000000022', 42.50);

INSERT INTO messages (id, organization_id, author_id, type, audience, audience_name, texts, push_texts, link_path, channels, deduplication_key, sent_at, recipient_count, emailed_count, failed_email_count, pushed_count) VALUES
  ('00000000-0000-4000-8000-000000000050', '00000000-0000-4000-8000-000000000001', NULL, 'event', 'followers', NULL, '{"ar": {"body": "السبت، 16 يناير الساعة 18:00\n\nBring a dish.", "subject": "فعالية جديدة: Family evening"}, "en": {"body": "Saturday 16 January at 18:00\n\nBring a dish.", "subject": "New event: Family evening"}}', NULL, '/events/00000000-0000-4000-8000-000000000012', '{email,push}', 'event_created:00000000-0000-4000-8000-000000000012', '2027-01-08 12:26:38.483+00', 1, 1, 0, 0),
  ('00000000-0000-4000-8000-000000000051', NULL, NULL, 'carpool', NULL, NULL, '{"ar": {"body": "من Bow إلى Family evening، السبت، 16 يناير الساعة 17:30.", "subject": "رد جديد من Idris Bello على رحلتك"}, "en": {"body": "From Bow to Family evening, Saturday 16 January at 17:30.", "subject": "Idris Bello replied to your carpool"}}', NULL, '/carpool/00000000-0000-4000-8000-000000000013', '{email,push}', NULL, '2027-01-08 12:26:38.582+00', 1, 1, 0, 0),
  ('00000000-0000-4000-8000-000000000052', NULL, NULL, 'carpool', NULL, NULL, '{"ar": {"body": "من Bow إلى Family evening، السبت، 16 يناير الساعة 17:30.", "subject": "قُبل ردك على رحلة Huda Mansour"}, "en": {"body": "From Bow to Family evening, Saturday 16 January at 17:30.", "subject": "Huda Mansour accepted your reply"}}', NULL, '/carpool/00000000-0000-4000-8000-000000000013', '{email,push}', NULL, '2027-01-08 12:26:38.623+00', 1, 1, 0, 0),
  ('00000000-0000-4000-8000-000000000053', '00000000-0000-4000-8000-000000000002', NULL, 'verdict', NULL, NULL, '{"ar": {"body": "شكرًا لك. كلماتك الآن على صفحة المدرسة.", "subject": "نُشرت شهادتك"}, "en": {"body": "Thank you. Your words are now on the school’s page.", "subject": "Your verdict is published"}}', NULL, '/portal/00000000-0000-4000-8000-000000000002/my-verdict', '{email,push}', NULL, '2027-01-08 12:26:39.388+00', 1, 1, 0, 0),
  ('00000000-0000-4000-8000-000000000054', '00000000-0000-4000-8000-000000000002', NULL, 'application', NULL, NULL, '{"ar": {"body": "قبلت Noor Academy طلبك. يبدأ دوام Aisha Mansour في Hifz 1 · Section A بتاريخ 4 يناير 2027.", "subject": "تم قبول Aisha Mansour"}, "en": {"body": "Noor Academy has accepted your application. Aisha Mansour joins Hifz 1 · Section A on 4 January 2027.", "subject": "Aisha Mansour has a place"}}', '{"ar": {"body": "صدر قرار بشأن طلبك.", "subject": "Noor Academy"}, "en": {"body": "There is a decision on your application.", "subject": "Noor Academy"}}', '/applications', '{email,push}', 'application_accepted:00000000-0000-4000-8000-000000000026', '2027-01-08 12:26:39.437+00', 1, 1, 0, 0),
  ('00000000-0000-4000-8000-000000000055', '00000000-0000-4000-8000-000000000002', NULL, 'interview', NULL, NULL, '{"ar": {"body": "لقاء ولي الأمر بشأن Aisha Mansour مع Idris Bello.\nالسبت، 16 يناير · 10:00\nRoom 2", "subject": "حُجز موعد لقاء"}, "en": {"body": "Parent-teacher interview about Aisha Mansour, with Idris Bello.\nSaturday 16 January · 10:00\nRoom 2", "subject": "Interview booked"}}', '{"ar": {"body": "السبت، 16 يناير · 10:00", "subject": "حُجز موعد لقاء"}, "en": {"body": "Saturday 16 January · 10:00", "subject": "Interview booked"}}', '/portal/00000000-0000-4000-8000-000000000002/interviews', '{email,push}', NULL, '2027-01-08 12:26:39.923+00', 1, 1, 0, 0),
  ('00000000-0000-4000-8000-000000000056', '00000000-0000-4000-8000-000000000002', NULL, 'absence', NULL, NULL, '{"ar": {"body": "تم تسجيل غياب Aisha Mansour يوم الخميس، 7 يناير. إن لم تكن تتوقع ذلك، فيُرجى التواصل مع Noor Academy.", "subject": "تم تسجيل غياب Aisha Mansour"}, "en": {"body": "Aisha Mansour was marked absent on Thursday 7 January. If you weren’t expecting this, please contact Noor Academy.", "subject": "Aisha Mansour was marked absent"}}', '{"ar": {"body": "لديك رسالة جديدة بشأن الحضور.", "subject": "Noor Academy"}, "en": {"body": "You have a new message about attendance.", "subject": "Noor Academy"}}', '/portal/00000000-0000-4000-8000-000000000002/students/00000000-0000-4000-8000-000000000027/attendance?date=2027-01-07', '{email,push}', 'absence:00000000-0000-4000-8000-000000000027:2027-01-07', '2027-01-08 12:26:39.589+00', 1, 1, 0, 0),
  ('00000000-0000-4000-8000-000000000057', '00000000-0000-4000-8000-000000000002', NULL, 'recognition', NULL, NULL, '{"ar": {"body": "مبارك! تم تكريم Aisha Mansour بلقب «Student of the month» عن January.", "subject": "Aisha Mansour: Student of the month"}, "en": {"body": "Congratulations! Aisha Mansour has been awarded “Student of the month” for January.", "subject": "Aisha Mansour: Student of the month"}}', '{"ar": {"body": "هناك تكريم جديد بانتظارك.", "subject": "خبر سار من المدرسة"}, "en": {"body": "There is a new recognition to see.", "subject": "Good news from school"}}', '/portal/00000000-0000-4000-8000-000000000002/family-recognitions?studentId=00000000-0000-4000-8000-000000000027', '{email,push}', 'recognition:00000000-0000-4000-8000-000000000032', '2027-01-08 12:26:39.635+00', 1, 1, 0, 0),
  ('00000000-0000-4000-8000-000000000042', '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-000000000003', 'announcement', 'followers', NULL, '{"ar": {"body": "Please use Dock Road.", "subject": "Car park closed"}, "en": {"body": "Please use Dock Road.", "subject": "Car park closed"}}', NULL, NULL, '{email}', NULL, '2027-01-08 12:27:14.597+00', 1, 0, 0, 0);

INSERT INTO message_receipts (message_id, user_id, sent_at, read_at) VALUES
  ('00000000-0000-4000-8000-000000000052', '00000000-0000-4000-8000-000000000004', '2027-01-08 12:26:38.623+00', NULL),
  ('00000000-0000-4000-8000-000000000053', '00000000-0000-4000-8000-000000000006', '2027-01-08 12:26:39.388+00', NULL),
  ('00000000-0000-4000-8000-000000000055', '00000000-0000-4000-8000-000000000004', '2027-01-08 12:26:39.923+00', NULL),
  ('00000000-0000-4000-8000-000000000050', '00000000-0000-4000-8000-000000000005', '2027-01-08 12:26:38.483+00', '2027-01-08 12:26:40.196+00'),
  ('00000000-0000-4000-8000-000000000051', '00000000-0000-4000-8000-000000000005', '2027-01-08 12:26:38.582+00', '2027-01-08 12:26:40.196+00'),
  ('00000000-0000-4000-8000-000000000054', '00000000-0000-4000-8000-000000000005', '2027-01-08 12:26:39.437+00', '2027-01-08 12:26:40.196+00'),
  ('00000000-0000-4000-8000-000000000056', '00000000-0000-4000-8000-000000000005', '2027-01-08 12:26:39.589+00', '2027-01-08 12:26:40.196+00'),
  ('00000000-0000-4000-8000-000000000057', '00000000-0000-4000-8000-000000000005', '2027-01-08 12:26:39.635+00', '2027-01-08 12:26:40.196+00'),
  ('00000000-0000-4000-8000-000000000042', '00000000-0000-4000-8000-000000000005', '2027-01-08 12:27:14.597+00', NULL);

INSERT INTO notification_preferences (user_id, organization_id, channel, is_enabled) VALUES
  ('00000000-0000-4000-8000-000000000005', '00000000-0000-4000-8000-000000000001', 'push', false);

INSERT INTO pending_deliveries (message_id, channel, user_id, is_broadcast, due_at, attempt_count) VALUES
  ('00000000-0000-4000-8000-000000000042', 'email', '00000000-0000-4000-8000-000000000005', true, '2027-01-08 12:27:29.857+00', 1);

INSERT INTO post_log (post_type, post_id, author_id, created_at) VALUES
  ('carpool_listing', '00000000-0000-4000-8000-000000000013', '00000000-0000-4000-8000-000000000005', '2027-01-08 12:26:38.53+00'),
  ('carpool_offer', '00000000-0000-4000-8000-000000000014', '00000000-0000-4000-8000-000000000004', '2027-01-08 12:26:38.582+00'),
  ('idea', '00000000-0000-4000-8000-000000000015', '00000000-0000-4000-8000-000000000004', '2027-01-08 12:26:38.665+00');

INSERT INTO post_reports (post_type, post_id, reporter_id, reason, note, reported_text, is_dismissed, created_at) VALUES
  ('idea', '00000000-0000-4000-8000-000000000015', '00000000-0000-4000-8000-000000000006', 'spam', '', 'A widget', false, '2027-01-08 12:26:38.72+00');

INSERT INTO prayer_days (organization_id, date, entered_day) VALUES
  ('00000000-0000-4000-8000-000000000001', '2027-01-09', '{"date":"2027-01-09","sunrise":"08:03","fajr":{"adhan":"06:20","iqamah":"06:45"},"dhuhr":{"adhan":"12:12","iqamah":null},"asr":{"adhan":"13:55","iqamah":null},"maghrib":{"adhan":"16:15","iqamah":null},"isha":{"adhan":"17:55","iqamah":null}}');

INSERT INTO premium_subscriptions (store, reference, user_id, plan_id, expires_at, will_renew, next_check_at) VALUES
  ('app_store', '1000000001', '00000000-0000-4000-8000-000000000005', 'premium_yearly', '2028-01-01 00:00:00+00', true, '2028-01-01 00:00:00+00');

INSERT INTO sessions (id, user_id, expires_at) VALUES
  ('00000000-0000-4000-8000-000000000058', '00000000-0000-4000-8000-000000000003', '2027-07-07 12:26:28.873+00'),
  ('00000000-0000-4000-8000-000000000059', '00000000-0000-4000-8000-000000000004', '2027-07-07 12:26:29.491+00'),
  ('00000000-0000-4000-8000-000000000060', '00000000-0000-4000-8000-000000000005', '2027-07-07 12:26:29.807+00'),
  ('00000000-0000-4000-8000-000000000061', '00000000-0000-4000-8000-000000000006', '2027-07-07 12:26:30.12+00');

INSERT INTO push_tokens (token, session_id) VALUES
  ('device-token', '00000000-0000-4000-8000-000000000060');

INSERT INTO recognitions (id, organization_id, student_id, title, period, note, awarded_at) VALUES
  ('00000000-0000-4000-8000-000000000032', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000027', 'Student of the month', 'January', '', '2027-01-08 12:26:39.635+00');

INSERT INTO refresh_tokens (token_hash, session_id, generation) VALUES
  ('\xc9f84a7c73fa5763d14f7b3f726faa33cabe4afb90a4810b8dba963fe877f028', '00000000-0000-4000-8000-000000000058', 0),
  ('\x366f533819886d16802546b5659fc329fd29cee8eb5061c95668583413910250', '00000000-0000-4000-8000-000000000059', 0),
  ('\x716b6a093f6e404a13451d744c9de0a3c43dda08cf09cfc54d8f52b3861ae9e9', '00000000-0000-4000-8000-000000000060', 0),
  ('\x2a3ae0f9604efb3eafb50f8855363ff42759eb4387902699ae7439bb6143897f', '00000000-0000-4000-8000-000000000061', 0);

INSERT INTO schedule_slots (id, organization_id, term_id, section_id, subject_id, teacher_id, teacher_role, weekday, start_time, end_time) VALUES
  ('00000000-0000-4000-8000-000000000028', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000016', '00000000-0000-4000-8000-000000000022', '00000000-0000-4000-8000-000000000023', '00000000-0000-4000-8000-000000000004', 'teacher', 4, '17:00:00', '18:00:00');

INSERT INTO school_settings (organization_id, currency, teaching_weekdays) VALUES
  ('00000000-0000-4000-8000-000000000002', 'GBP', '{4,6}');

INSERT INTO staff_members (id, organization_id, name, title, biography, image_id, sort_index) VALUES
  ('00000000-0000-4000-8000-000000000008', '00000000-0000-4000-8000-000000000001', 'Yusuf Karim', 'Imam', 'Studied in Fez.', NULL, 0);

INSERT INTO student_guardians (organization_id, student_id, guardian_id, relation) VALUES
  ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000027', '00000000-0000-4000-8000-000000000046', 'mother');

INSERT INTO student_links (organization_id, student_id, user_id, role) VALUES
  ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000024', '00000000-0000-4000-8000-000000000006', 'student'),
  ('00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000027', '00000000-0000-4000-8000-000000000005', 'parent');

INSERT INTO timetable_imports (id, organization_id, sequence_number, file_name, published_at) OVERRIDING SYSTEM VALUE VALUES
  ('00000000-0000-4000-8000-000000000010', '00000000-0000-4000-8000-000000000001', 1, 'january.csv', '2027-01-08 12:26:38.325+00');

INSERT INTO timetable_import_days (import_id, date, imported_day, previous_day) VALUES
  ('00000000-0000-4000-8000-000000000010', '2027-01-09', '{"date":"2027-01-09","sunrise":"08:03","fajr":{"adhan":"06:20","iqamah":"06:45"},"dhuhr":{"adhan":"12:12","iqamah":null},"asr":{"adhan":"13:55","iqamah":null},"maghrib":{"adhan":"16:15","iqamah":null},"isha":{"adhan":"17:55","iqamah":null}}', '{"date":"2027-01-09","sunrise":"08:03","fajr":{"adhan":"06:10","iqamah":"06:45"},"dhuhr":{"adhan":"12:12","iqamah":null},"asr":{"adhan":"13:55","iqamah":null},"maghrib":{"adhan":"16:15","iqamah":null},"isha":{"adhan":"17:55","iqamah":null}}');

INSERT INTO user_blocks (blocker_id, blocked_id, created_at) VALUES
  ('00000000-0000-4000-8000-000000000006', '00000000-0000-4000-8000-000000000004', '2027-01-08 12:26:38.73+00');

INSERT INTO verdicts (student_id, organization_id, author_id, text, status, decision_note, submitted_at) VALUES
  ('00000000-0000-4000-8000-000000000024', '00000000-0000-4000-8000-000000000002', '00000000-0000-4000-8000-000000000006', 'تعلمت الكثير هنا.', 'approved', '', '2027-01-08 12:26:39.378+00');

SELECT setval('enrolments_id_seq', 2, true);

SELECT setval('timetable_imports_sequence_number_seq', 1, true);

-- Needs the row in follows.
UPDATE users SET home_mosque_id = '00000000-0000-4000-8000-000000000001' WHERE email = 'parent@example.org';
