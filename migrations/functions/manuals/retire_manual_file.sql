create or replace function retire_manual_file() returns trigger
language plpgsql security definer as $$
begin
    if old.sha256 is not null and old.sha256 is distinct from new.sha256 then
        insert into retired_manual_files (sha256) values (old.sha256)
        on conflict (sha256) do update set retired_at = excluded.retired_at;
    end if;
    return null;
end $$;
