-- spent_keys holds these, so the result for a key must never change.
create or replace function key_digest(key text) returns bigint language sql stable as $$
    select ('x' || left(encode(sha256(convert_to(key, 'UTF8')), 'hex'), 16))::bit(64)::bigint
$$;
