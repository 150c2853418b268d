-- A review names the values that its author saw, so nothing counts versions.
alter table expenses drop column version;
