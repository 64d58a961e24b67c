from geeran.common.errors import Reason


class UnitReason(Reason):
    ALREADY_OWNER = 409, "The user already owns this unit."
    REGISTRATION_PENDING = 409, "The user already has a pending registration for this unit."
    TOO_MANY_REGISTRATIONS = 409, "The user already has 10 pending registrations."
    UNIT_NOT_OWNED = 404, "unitId does not name a unit of the caller."
    UNIT_EXISTS = 409, "A unit with this building and number already exists."
    UNKNOWN_BUILDING = 422, "No unit has this building."
    UNKNOWN_UNIT = 422, "building has no unit with this unitNumber."
    IMPORT_TOO_LARGE = 413, "file exceeds 5 MB or 50,000 rows."
    IMPORT_UNREADABLE = 422, "file is neither an .xlsx workbook nor UTF-8 text. Save it as .xlsx or CSV UTF-8."
    IMPORT_BROKEN_QUOTES = 422, "file has a quoted cell whose closing quotation mark is missing or misplaced."
    IMPORT_NO_HEADER = 422, "None of the first 20 rows of file has the column names 'Building' and 'Unit number'."
    IMPORT_REPEATED_COLUMN = 422, "file has two columns for one of building, unit number, owner name and phone."
    IMPORT_SEVERAL_SHEETS = 422, "file has units on more than one sheet. Put them on one sheet."
    IMPORT_HAS_BAD_ROWS = 422, "file has bad rows, so nothing was imported. A dry run lists them."
