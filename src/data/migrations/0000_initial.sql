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
--> statement-breakpoint
CREATE INDEX `CashEntry_book` ON `CashEntry` (`bookId`,`day`,`date`,`signedPaisa`);--> statement-breakpoint
CREATE INDEX `CashEntry_expense` ON `CashEntry` (`bookId`,`day`,`signedPaisa`) WHERE "CashEntry"."invoiceId" is null and "CashEntry"."signedPaisa" < 0;--> statement-breakpoint
CREATE INDEX `CashEntry_invoice` ON `CashEntry` (`invoiceId`) WHERE "CashEntry"."invoiceId" is not null;--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `Contact_recent` ON `Contact` (`bookId`,`activeAt`,`id`);--> statement-breakpoint
CREATE INDEX `Contact_name` ON `Contact` (`bookId`,`searchKey`,`id`);--> statement-breakpoint
CREATE INDEX `Contact_balance` ON `Contact` (`bookId`,`balancePaisa`,`id`,`archived`,`deleted`);--> statement-breakpoint
CREATE INDEX `Contact_due` ON `Contact` (`nextPayDate`) WHERE "Contact"."nextPayDate" is not null;--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `EntryEdit_entry` ON `EntryEdit` (`entryId`);--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `LedgerEntry_contact` ON `LedgerEntry` (`contactId`,`deleted`,`day`,`date`,`id`,`signedPaisa`,`purpose`);--> statement-breakpoint
CREATE INDEX `LedgerEntry_book` ON `LedgerEntry` (`bookId`,`purpose`,`day`,`signedPaisa`);--> statement-breakpoint
CREATE INDEX `LedgerEntry_note` ON `LedgerEntry` (`bookId`,`day`,`date`,`searchKey`) WHERE "LedgerEntry"."searchKey" is not null;--> statement-breakpoint
CREATE INDEX `LedgerEntry_amount` ON `LedgerEntry` (`amountPaisa`,`bookId`,`day`,`date`);--> statement-breakpoint
CREATE INDEX `LedgerEntry_invoice` ON `LedgerEntry` (`invoiceId`) WHERE "LedgerEntry"."invoiceId" is not null;--> statement-breakpoint
CREATE TABLE `DroppedIndex` (
	`name` text PRIMARY KEY NOT NULL,
	`definition` text NOT NULL
);
--> statement-breakpoint
CREATE TABLE `LocalValue` (
	`key` text PRIMARY KEY NOT NULL,
	`value` text
);
--> statement-breakpoint
CREATE TABLE `LostEdit` (
	`id` text PRIMARY KEY NOT NULL,
	`table` text NOT NULL,
	`rowId` text NOT NULL,
	`lost` text NOT NULL,
	`kept` text NOT NULL,
	`editedAt` integer NOT NULL
);
--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `PendingOp_row` ON `PendingOp` (`rowId`);--> statement-breakpoint
CREATE INDEX `PendingOp_action` ON `PendingOp` (`actionId`);--> statement-breakpoint
CREATE INDEX `PendingOp_hold` ON `PendingOp` (`hold`) WHERE "PendingOp"."hold" is not null;--> statement-breakpoint
CREATE TABLE `Photo` (
	`url` text PRIMARY KEY NOT NULL,
	`state` text NOT NULL,
	`tries` integer DEFAULT 0 NOT NULL
);
--> statement-breakpoint
CREATE INDEX `Photo_queue` ON `Photo` (`state`,`tries`);--> statement-breakpoint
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
--> statement-breakpoint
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
--> statement-breakpoint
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
--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `Invoice_shop` ON `Invoice` (`shopId`,`day`,`date`,`id`);--> statement-breakpoint
CREATE INDEX `Invoice_kind` ON `Invoice` (`shopId`,`kind`,`day`,`date`,`id`,`status`,`totalPaisa`,`costPaisa`);--> statement-breakpoint
CREATE INDEX `Invoice_number` ON `Invoice` (`shopId`,`runningNo`);--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `Product_shop` ON `Product` (`shopId`,`deleted`,`searchKey`,`id`);--> statement-breakpoint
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
--> statement-breakpoint
CREATE INDEX `StockMove_product` ON `StockMove` (`productId`,`date`,`id`,`deltaThousandths`);--> statement-breakpoint
CREATE INDEX `StockMove_invoice` ON `StockMove` (`invoiceId`) WHERE "StockMove"."invoiceId" is not null;