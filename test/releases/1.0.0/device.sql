BEGIN TRANSACTION;
CREATE TABLE `Book` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`fieldTimes` text,
	`shopId` text NOT NULL,
	`kind` text NOT NULL,
	`name` text NOT NULL,
	`archived` integer NOT NULL,
	`isMain` integer
);
INSERT INTO "Book" VALUES('d4ee16ca-4b73-462d-a7c2-3a22b0d9a048',1799985600000,NULL,'77e9e541-64f5-49f3-bfbc-0505609875c9','ledger','খাতা',0,NULL);
CREATE TABLE `CashEntry` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`fieldTimes` text,
	`bookId` text NOT NULL,
	`direction` text NOT NULL,
	`category` text NOT NULL,
	`amountPaisa` integer NOT NULL,
	`date` integer NOT NULL,
	`day` text NOT NULL,
	`note` text,
	`invoiceId` text,
	`deleted` integer NOT NULL,
	`signedPaisa` integer NOT NULL
);
INSERT INTO "CashEntry" VALUES('86fb1b1d-3314-48bd-a03d-5e2d8f276436',1799985600000,NULL,'d4ee16ca-4b73-462d-a7c2-3a22b0d9a048','in','null',1,8640000000000000,'9999-12-31',NULL,NULL,1,0);
CREATE TABLE `Contact` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`fieldTimes` text,
	`bookId` text NOT NULL,
	`name` text NOT NULL,
	`role` text,
	`phone` text,
	`photoUrl` text,
	`address` text,
	`note` text,
	`nextPayDate` text,
	`remindedOn` text,
	`archived` integer NOT NULL,
	`deleted` integer NOT NULL,
	`searchKey` text NOT NULL,
	`soundKey` text NOT NULL,
	`addressKey` text,
	`addressSoundKey` text,
	`balancePaisa` integer DEFAULT 0 NOT NULL,
	`lastEntryDay` text,
	`activeAt` integer DEFAULT 0 NOT NULL
);
INSERT INTO "Contact" VALUES('98eab7c7-6c13-4b14-923c-d0b959dd6ef9',1799985600000,NULL,'d4ee16ca-4b73-462d-a7c2-3a22b0d9a048','রহিম',NULL,NULL,NULL,NULL,NULL,NULL,NULL,0,0,'রহিম',' rhm:rhim ',NULL,NULL,67550,'2027-01-15',1799985600000);
CREATE TABLE `DroppedIndex` (
	`name` text PRIMARY KEY NOT NULL,
	`definition` text NOT NULL
);
CREATE TABLE `EntryEdit` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`fieldTimes` text,
	`entryId` text NOT NULL,
	`kind` text NOT NULL,
	`before` text NOT NULL,
	`after` text NOT NULL,
	`date` integer NOT NULL,
	`day` text NOT NULL
);
INSERT INTO "EntryEdit" VALUES('f432d0b5-f503-4e40-aaa6-6ef064b1e4e2',1799985600000,NULL,'b71d296e-8732-4a12-9675-41bc00949966','edit','{"day":"2027-01-15","date":1799985600000,"type":"credit","deleted":false,"purpose":"debt","amountPaisa":1}','{"day":"2027-01-15","date":1799985600000,"note":null,"type":"credit","deleted":false,"purpose":"debt","amountPaisa":1}',1799985600000,'2027-01-15');
CREATE TABLE `Invoice` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`fieldTimes` text,
	`shopId` text NOT NULL,
	`number` text NOT NULL,
	`runningNo` integer,
	`kind` text NOT NULL,
	`contactId` text,
	`discountPaisa` integer NOT NULL,
	`totalPaisa` integer NOT NULL,
	`paidPaisa` integer NOT NULL,
	`status` text NOT NULL,
	`date` integer NOT NULL,
	`day` text NOT NULL,
	`lines` text NOT NULL,
	`costPaisa` integer NOT NULL
);
INSERT INTO "Invoice" VALUES('7a58ae03-1aa0-4dac-8652-6c5996a98233',1799985600000,NULL,'77e9e541-64f5-49f3-bfbc-0505609875c9','INV-0001',999999999,'sale',NULL,1,100,100,'active',1799985600000,'2027-01-15','[{"qty":1.005,"name":"চাল","productId":null,"unitCostPaisa":80,"unitPricePaisa":100}]',80);
CREATE TABLE `LedgerEntry` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`fieldTimes` text,
	`contactId` text NOT NULL,
	`bookId` text NOT NULL,
	`invoiceId` text,
	`type` text NOT NULL,
	`purpose` text NOT NULL,
	`amountPaisa` integer NOT NULL,
	`date` integer NOT NULL,
	`day` text NOT NULL,
	`note` text,
	`photoUrl` text,
	`deleted` integer NOT NULL,
	`signedPaisa` integer NOT NULL,
	`searchKey` text
);
INSERT INTO "LedgerEntry" VALUES('b71d296e-8732-4a12-9675-41bc00949966',1799985600000,NULL,'98eab7c7-6c13-4b14-923c-d0b959dd6ef9','d4ee16ca-4b73-462d-a7c2-3a22b0d9a048','7a58ae03-1aa0-4dac-8652-6c5996a98233','credit','regular',50000,-8640000000000000,'0001-01-01','',NULL,0,50000,NULL);
INSERT INTO "LedgerEntry" VALUES('aafbe727-6d59-4305-9a45-f74de013793c',1799985600000,NULL,'98eab7c7-6c13-4b14-923c-d0b959dd6ef9','d4ee16ca-4b73-462d-a7c2-3a22b0d9a048',NULL,'credit','regular',37550,1799985600000,'2027-01-15','চাল ৫ কেজি',NULL,0,37550,'চাল 5 কেজি');
INSERT INTO "LedgerEntry" VALUES('01a31749-af50-7000-8000-0cc5b6f66355',1799982002000,NULL,'98eab7c7-6c13-4b14-923c-d0b959dd6ef9','d4ee16ca-4b73-462d-a7c2-3a22b0d9a048',NULL,'payment','regular',20000,1799985600000,'2027-01-15','নগদ',NULL,0,-20000,'নগদ');
CREATE TABLE `LocalValue` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
INSERT INTO "LocalValue" VALUES('ownerId','"e7be20b9-2ca6-4a82-b1fb-146f918c3688"');
INSERT INTO "LocalValue" VALUES('signInLocale','{"language":"bn","digitStyle":"bn"}');
INSERT INTO "LocalValue" VALUES('cursor','1799476253140448');
INSERT INTO "LocalValue" VALUES('clockOffset','0');
INSERT INTO "LocalValue" VALUES('lastSyncAt','1799982000000');
INSERT INTO "LocalValue" VALUES('restoredAt','1799982000000');
INSERT INTO "LocalValue" VALUES('restore',NULL);
CREATE TABLE `LostEdit` (
	`id` text PRIMARY KEY NOT NULL,
	`table` text NOT NULL,
	`rowId` text NOT NULL,
	`lost` text NOT NULL,
	`kept` text NOT NULL,
	`editedAt` integer NOT NULL
);
CREATE TABLE `PendingOp` (
	`seq` integer PRIMARY KEY AUTOINCREMENT NOT NULL,
	`id` text NOT NULL,
	`actionId` text NOT NULL,
	`table` text NOT NULL,
	`rowId` text NOT NULL,
	`op` text NOT NULL,
	`payload` text NOT NULL,
	`updatedAt` integer NOT NULL,
	`before` text,
	`createdAt` integer NOT NULL,
	`tries` integer DEFAULT 0 NOT NULL,
	`hold` text,
	`fault` text
);
INSERT INTO "PendingOp" VALUES(1,'01a31749-af50-7000-8000-11ccc3ea1631','01a31749-af50-7000-8000-08128797036d','LedgerEntry','01a31749-af50-7000-8000-0cc5b6f66355','upsert','{"id":"01a31749-af50-7000-8000-0cc5b6f66355","contactId":"98eab7c7-6c13-4b14-923c-d0b959dd6ef9","bookId":"d4ee16ca-4b73-462d-a7c2-3a22b0d9a048","type":"payment","purpose":"regular","amountPaisa":20000,"date":1799985600000,"day":"2027-01-15","note":"নগদ","deleted":false}',1799982002000,NULL,1799982002000,1,NULL,NULL);
CREATE TABLE `Photo` (
	`url` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`tries` integer DEFAULT 0 NOT NULL
);
CREATE TABLE `Product` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`fieldTimes` text,
	`shopId` text NOT NULL,
	`name` text NOT NULL,
	`unit` text NOT NULL,
	`buyPricePaisa` integer NOT NULL,
	`sellPricePaisa` integer NOT NULL,
	`lowStockAt` real,
	`deleted` integer NOT NULL,
	`searchKey` text NOT NULL,
	`soundKey` text NOT NULL,
	`stockThousandths` integer DEFAULT 0 NOT NULL
);
INSERT INTO "Product" VALUES('9ef2db2b-4efb-4169-adfc-b12edc1954dd',1799985600000,NULL,'77e9e541-64f5-49f3-bfbc-0505609875c9','চাল','কেজি',0,99999999900,0.001,0,'চাল',' sl:sl ',-999999998999);
CREATE TABLE `Shop` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`fieldTimes` text,
	`name` text NOT NULL,
	`type` text NOT NULL,
	`address` text,
	`invoicePrefix` text NOT NULL,
	`nextInvoiceNo` integer NOT NULL,
	`createdAt` integer NOT NULL
);
INSERT INTO "Shop" VALUES('77e9e541-64f5-49f3-bfbc-0505609875c9',1799985600000,NULL,'মায়ের দোয়া','grocery',NULL,'INV-',1,1799985600000);
CREATE TABLE `StockMove` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`fieldTimes` text,
	`productId` text NOT NULL,
	`qtyDelta` real NOT NULL,
	`reason` text NOT NULL,
	`note` text,
	`invoiceId` text,
	`date` integer NOT NULL,
	`day` text NOT NULL,
	`deltaThousandths` integer NOT NULL
);
INSERT INTO "StockMove" VALUES('31907269-d8fe-4952-901d-a91ca25b7305',1799985600000,NULL,'9ef2db2b-4efb-4169-adfc-b12edc1954dd',-999999998.999,'adjust',NULL,NULL,1799985600000,'2027-01-15',-999999998999);
CREATE TABLE `User` (
	`id` text PRIMARY KEY NOT NULL,
	`updatedAt` integer NOT NULL,
	`fieldTimes` text,
	`displayName` text NOT NULL,
	`language` text NOT NULL,
	`digitStyle` text NOT NULL,
	`reminderTime` text NOT NULL,
	`smsTemplate` text
);
INSERT INTO "User" VALUES('e7be20b9-2ca6-4a82-b1fb-146f918c3688',0,NULL,'','bn','bn','09:00',NULL);
CREATE INDEX `CashEntry_book` ON `CashEntry` (`bookId`,`day`,`date`,`signedPaisa`);
CREATE INDEX `CashEntry_expense` ON `CashEntry` (`bookId`,`day`,`signedPaisa`) WHERE "CashEntry"."invoiceId" is null and "CashEntry"."signedPaisa" < 0;
CREATE INDEX `CashEntry_invoice` ON `CashEntry` (`invoiceId`) WHERE "CashEntry"."invoiceId" is not null;
CREATE INDEX `Contact_recent` ON `Contact` (`bookId`,`activeAt`,`id`);
CREATE INDEX `Contact_name` ON `Contact` (`bookId`,`searchKey`,`id`);
CREATE INDEX `Contact_balance` ON `Contact` (`bookId`,`balancePaisa`,`id`,`archived`,`deleted`);
CREATE INDEX `Contact_due` ON `Contact` (`nextPayDate`) WHERE "Contact"."nextPayDate" is not null;
CREATE INDEX `EntryEdit_entry` ON `EntryEdit` (`entryId`);
CREATE INDEX `LedgerEntry_contact` ON `LedgerEntry` (`contactId`,`deleted`,`day`,`date`,`id`,`signedPaisa`,`purpose`);
CREATE INDEX `LedgerEntry_book` ON `LedgerEntry` (`bookId`,`purpose`,`day`,`signedPaisa`);
CREATE INDEX `LedgerEntry_note` ON `LedgerEntry` (`bookId`,`day`,`date`,`searchKey`) WHERE "LedgerEntry"."searchKey" is not null;
CREATE INDEX `LedgerEntry_amount` ON `LedgerEntry` (`amountPaisa`,`bookId`,`day`,`date`);
CREATE INDEX `LedgerEntry_invoice` ON `LedgerEntry` (`invoiceId`) WHERE "LedgerEntry"."invoiceId" is not null;
CREATE INDEX `PendingOp_row` ON `PendingOp` (`rowId`);
CREATE INDEX `PendingOp_action` ON `PendingOp` (`actionId`);
CREATE INDEX `PendingOp_hold` ON `PendingOp` (`hold`) WHERE "PendingOp"."hold" is not null;
CREATE INDEX `Photo_queue` ON `Photo` (`state`,`tries`);
CREATE INDEX `Invoice_shop` ON `Invoice` (`shopId`,`day`,`date`,`id`);
CREATE INDEX `Invoice_kind` ON `Invoice` (`shopId`,`kind`,`day`,`date`,`id`,`status`,`totalPaisa`,`costPaisa`);
CREATE INDEX `Invoice_number` ON `Invoice` (`shopId`,`runningNo`);
CREATE INDEX `Product_shop` ON `Product` (`shopId`,`deleted`,`searchKey`,`id`);
CREATE INDEX `StockMove_product` ON `StockMove` (`productId`,`date`,`id`,`deltaThousandths`);
CREATE INDEX `StockMove_invoice` ON `StockMove` (`invoiceId`) WHERE "StockMove"."invoiceId" is not null;
DELETE FROM "sqlite_sequence";
INSERT INTO "sqlite_sequence" VALUES('PendingOp',1);
COMMIT;
PRAGMA user_version = 1;
