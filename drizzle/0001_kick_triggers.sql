CREATE TRIGGER `kicks_after_insert` AFTER INSERT ON `kicks`
BEGIN
	UPDATE `counts` SET `kick_count` = `kick_count` + 1 WHERE `id` = NEW.`count_id`;
END;
--> statement-breakpoint
CREATE TRIGGER `kicks_after_delete` AFTER DELETE ON `kicks`
BEGIN
	UPDATE `counts` SET `kick_count` = `kick_count` - 1 WHERE `id` = OLD.`count_id`;
END;
--> statement-breakpoint
CREATE TRIGGER `kicks_before_update` BEFORE UPDATE OF `count_id` ON `kicks`
BEGIN
	SELECT RAISE(ABORT, 'kicks.count_id is immutable');
END;
--> statement-breakpoint
CREATE TRIGGER `counts_before_insert` BEFORE INSERT ON `counts`
WHEN NEW.`kick_count` <> (SELECT count(*) FROM `kicks` WHERE `count_id` = NEW.`id`)
BEGIN
	SELECT RAISE(ABORT, 'counts.kick_count must equal the number of kick rows');
END;
--> statement-breakpoint
CREATE TRIGGER `counts_before_update` BEFORE UPDATE OF `kick_count` ON `counts`
WHEN NEW.`kick_count` <> (SELECT count(*) FROM `kicks` WHERE `count_id` = NEW.`id`)
BEGIN
	SELECT RAISE(ABORT, 'counts.kick_count must equal the number of kick rows');
END;
