-- Run this on a database that was restored from a backup, before the server starts.
-- Phones have seen change numbers beyond the backup's. This moves every number, in order, past
-- theirs, so that each phone reads all records again and skips no new change.
begin;

create temporary table restart on commit drop as
select (extract(epoch from now()) * 1000)::bigint as number;

update team_stamps
set change_number = change_number - teams.last_change_number + restart.number
from teams, restart
where teams.id = team_stamps.team_id;

update user_stamps
set change_number = change_number - users.last_change_number + restart.number
from users, restart
where users.id = user_stamps.user_id;

update teams set last_change_number = restart.number from restart;
update users set last_change_number = restart.number from restart;

commit;
