-- When a part on order comes into stock, the order has arrived. Its date must not return when the part next sells out.
create or replace function clear_expected_date() returns trigger language plpgsql as $$
begin
    new.expected_date = null;
    return new;
end $$;

create or replace trigger restock before update on stock
for each row when (
    new.quantity > old.quantity and new.expected_date = old.expected_date
    and (old.quantity = 0 or old.expected_date <= current_date)
)
execute function clear_expected_date();
