-- A session lapses after 180 days without use.
create or replace function has_lapsed(last_used_at timestamptz) returns boolean language sql stable as $$
    select last_used_at <= now() - interval '180 days'
$$;
