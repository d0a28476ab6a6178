-- What people sought and did not find. It keeps days, not times, so that a row cannot be traced to a request.
create table misses (
    kind text not null check (kind in ('code', 'search', 'plate')),
    text text not null check (is_label(text, 200)),
    times integer not null,
    first_seen date not null default current_date,
    last_seen date not null default current_date
);
create unique index misses_identity on misses (kind, fold_case(text));
