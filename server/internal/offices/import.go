package offices

import (
	"context"
	"errors"
	"fmt"
	"reflect"

	"github.com/jackc/pgx/v5"
	"github.com/jackc/pgx/v5/pgxpool"

	"otklik/server/internal/platform/csvfile"
	"otklik/server/internal/platform/database"
)

// ImportOffices adds or updates offices by code, all or nothing. reader must have been opened
// with ImportColumns. Offices that the file does not list, and all bookings, stay as they are.
func ImportOffices(ctx context.Context, pool *pgxpool.Pool, reader *csvfile.Reader) (csvfile.Summary, error) {
	var summary csvfile.Summary
	err := database.RunInTransaction(ctx, pool, func(tx pgx.Tx) error {
		return changeTree(ctx, tx, func() error {
			storedByCode, err := listRecordsByCode(ctx, tx)
			if err != nil {
				return err
			}
			rows, err := readOfficeRows(reader, storedByCode)
			if err != nil {
				return err
			}
			if reader.HasColumn("parentCode") {
				if err := linkParents(rows, storedByCode); err != nil {
					return err
				}
				if err := sortParentsFirst(rows, storedByCode); err != nil {
					return err
				}
			}
			summary, err = writeChangedOffices(ctx, tx, rows, storedByCode)
			return err
		})
	})
	if errors.Is(err, ErrFederalOfficeFixed) {
		err = fmt.Errorf("the root of the office tree must keep level federal, kind prosecutor and an empty parentCode: %w", err)
	}
	return summary, err
}

func listRecordsByCode(ctx context.Context, tx pgx.Tx) (map[string]officeRecord, error) {
	offices, err := ListOffices(ctx, tx)
	if err != nil {
		return nil, err
	}
	schedules, err := listSchedules(ctx, tx)
	if err != nil {
		return nil, err
	}
	records := make(map[string]officeRecord, len(offices))
	for _, office := range offices {
		records[office.Code] = officeRecord{office: office, schedule: schedules[office.ID]}
	}
	return records, nil
}

func readOfficeRows(reader *csvfile.Reader, storedByCode map[string]officeRecord) ([]importedOffice, error) {
	lineByCode := map[string]int{}
	parseRow := func(row *csvfile.Row) importedOffice {
		imported := parseOfficeRow(row, storedByCode)
		if line, isRepeated := lineByCode[imported.office.Code]; isRepeated {
			row.RefuseValue("code", fmt.Sprintf("line %d has the same code", line))
		}
		lineByCode[imported.office.Code] = row.Line
		return imported
	}
	var rows []importedOffice
	for row, err := range csvfile.ParseRows(reader, parseRow) {
		if err != nil {
			return nil, err
		}
		rows = append(rows, row)
	}
	return rows, nil
}

func writeChangedOffices(
	ctx context.Context, tx pgx.Tx, rows []importedOffice, storedByCode map[string]officeRecord,
) (csvfile.Summary, error) {
	summary := csvfile.Summary{RowCount: int64(len(rows))}
	batch := &pgx.Batch{}
	for _, row := range rows {
		stored, isStored := storedByCode[row.office.Code]
		switch {
		case !isStored:
			summary.AddedCount++
		case reflect.DeepEqual(stored, row.officeRecord):
			continue
		default:
			summary.ChangedCount++
		}
		queueOfficeUpsert(batch, row.office)
		queueScheduleReplacement(batch, row.office.ID, row.schedule)
	}
	if err := tx.SendBatch(ctx, batch).Close(); err != nil {
		return csvfile.Summary{}, fmt.Errorf("store imported offices: %w", err)
	}
	return summary, nil
}
