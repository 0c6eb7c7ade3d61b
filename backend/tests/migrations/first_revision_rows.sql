-- Rows as revision 0001 stores them. Never edit this file to make a later migration pass.

INSERT INTO users (
    id, email, role, created_at, nickname, identity, grade, school, school_key, interests,
    target_exam_ids, daily_goal_minutes, hide_from_rankings, hide_presence, sync_revision, sync_epoch
) VALUES (
    '00000000-0000-4000-8000-000000000001', 'mei@example.com', 'learner', '2026-09-01T00:00Z',
    '小梅', 'high', 'grade12', 'No. 1 High', 'no. 1 high', '{math,art}', '{}', 90, false, true, 2,
    '00000000-0000-4000-8000-0000000000e1'
);

INSERT INTO auth_tokens (id, user_id, expires_at) VALUES (
    '00000000-0000-4000-8000-0000000000a1', '00000000-0000-4000-8000-000000000001',
    '2027-09-01T00:00Z'
);

INSERT INTO todos (
    user_id, id, revision, updated_at, title, timing_mode, pomodoro_target, study_mode, "order",
    status, color
) VALUES (
    '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-0000000000b1', 1,
    '2027-01-13T04:00Z', 'Chapter 3', 'pomodoro', 2, 'light', 1024, 'open', 'indigo'
);

INSERT INTO focus_sessions (
    user_id, id, revision, updated_at, timing_mode, study_mode, noise, started_at, ended_at,
    focus_seconds, pomodoros_completed, pomodoros_void, state, local_date
) VALUES (
    '00000000-0000-4000-8000-000000000001', '00000000-0000-4000-8000-0000000000c1', 2,
    '2027-01-13T02:25Z', 'countup', 'light', 'none', '2027-01-13T02:00Z', '2027-01-13T02:25Z',
    1500, 0, 0, 'completed', '2027-01-13'
);
