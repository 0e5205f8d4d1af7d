package offices

import (
	"cmp"
	"slices"

	"github.com/google/uuid"

	"otklik/server/internal/platform/csvfile"
)

// linkParents sets each row's ParentID. A parent may be stored already or be anywhere in the file.
func linkParents(rows []importedOffice, storedByCode map[string]officeRecord) error {
	idByCode := map[string]*uuid.UUID{"": nil}
	for code, record := range storedByCode {
		idByCode[code] = &record.office.ID
	}
	for _, row := range rows {
		idByCode[row.office.Code] = &row.office.ID
	}
	for index, row := range rows {
		parentID, exists := idByCode[row.parentCode]
		if !exists {
			return newParentError(row, "no office has this code")
		}
		rows[index].office.ParentID = parentID
	}
	return nil
}

// sortParentsFirst orders rows by depth, as the foreign key needs, and refuses a cycle.
func sortParentsFirst(rows []importedOffice, storedByCode map[string]officeRecord) error {
	parentByID := map[uuid.UUID]*uuid.UUID{}
	for _, record := range storedByCode {
		parentByID[record.office.ID] = record.office.ParentID
	}
	for _, row := range rows {
		parentByID[row.office.ID] = row.office.ParentID
	}
	depthByID := map[uuid.UUID]int{}
	for _, row := range rows {
		depth := 0
		for parentID := row.office.ParentID; parentID != nil; parentID = parentByID[*parentID] {
			if depth++; depth > len(parentByID) {
				return newParentError(row, "the chain of parents forms a cycle")
			}
		}
		depthByID[row.office.ID] = depth
	}
	slices.SortStableFunc(rows, func(a, b importedOffice) int {
		return cmp.Compare(depthByID[a.office.ID], depthByID[b.office.ID])
	})
	return nil
}

func newParentError(row importedOffice, reason string) error {
	return &csvfile.RowError{Line: row.line, Column: "parentCode", Value: row.parentCode, Reason: reason}
}
