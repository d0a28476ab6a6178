-- A part as every collection shows it.
drop view if exists part_summaries;
create view part_summaries as
select
    p.id,
    p.part_number,
    p.name,
    p.category,
    json_build_object('id', m.id::text, 'name', m.name) as manufacturer,
    replace(p.image_urls[1], '.full.webp', '.thumb.webp') as thumbnail_url,
    p.spin_set_id,
    p.active,
    json_build_object(
        'quantity', coalesce(s.quantity, 0),
        'state', coalesce(s.state, 'out_of_stock'),
        'expectedDate', s.expected_date,
        -- Written as a copy of the catalogue writes it, so that one figure is the same text in every answer.
        'updatedAt', to_char(s.updated_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')
    ) as stock
from parts p
join manufacturers m on m.id = p.manufacturer_id
left join stock s on s.part_id = p.id;

grant select on part_summaries to spares_app;
