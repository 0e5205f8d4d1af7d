package seed

import (
	"context"
	_ "embed"
	"strings"
	"time"

	"otklik/server/internal/offices"
	"otklik/server/internal/platform/csvfile"
)

//go:embed offices.csv
var officesCSV string

var annualHolidays = []struct {
	month             time.Month
	firstDay, lastDay int
	name              string
}{
	{time.January, 1, 8, "Новогодние каникулы"},
	{time.February, 23, 23, "День защитника Отечества"},
	{time.March, 8, 8, "Международный женский день"},
	{time.May, 1, 1, "Праздник Весны и Труда"},
	{time.May, 9, 9, "День Победы"},
	{time.June, 12, 12, "День России"},
	{time.November, 4, 4, "День народного единства"},
}

func seedOffices(ctx context.Context, env environment) error {
	reader, err := csvfile.NewReader(strings.NewReader(officesCSV), csvfile.DefaultEncoding, offices.ImportColumns)
	if err != nil {
		return err
	}
	_, err = offices.ImportOffices(ctx, env.Pool, reader)
	return err
}

func seedHolidays(ctx context.Context, env environment) error {
	for _, year := range []int{env.Now.Year(), env.Now.Year() + 1} {
		for _, holiday := range annualHolidays {
			for day := holiday.firstDay; day <= holiday.lastDay; day++ {
				date := time.Date(year, holiday.month, day, 0, 0, 0, 0, time.UTC)
				if err := offices.SaveHoliday(ctx, env.Pool, offices.Holiday{Date: date, Name: holiday.name}); err != nil {
					return err
				}
			}
		}
	}
	return nil
}
