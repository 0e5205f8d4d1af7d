// Package inspections imports and searches the national register of inspections,
// and notifies the people who subscribe to a tax ID.
package inspections

import (
	"hash/fnv"
	"slices"
	"strconv"
	"strings"
	"time"

	"github.com/google/uuid"

	"otklik/server/internal/openapi"
)

// The lengths of the identifiers, in digits.
const (
	organizationTaxIDLength = 10
	personTaxIDLength       = 12
	shortRegistryNoLength   = 20
	longRegistryNoLength    = 21
)

// inspectionColumns lists the fields of Inspection, in order.
const inspectionColumns = `id, registry_no, tax_id, subject_name, subject_type, region, kind,
	supervising_body, start_date, end_date, legal_basis, status, plan_year`

var (
	idNamespace = uuid.MustParse("6f0d4a52-8c1e-4b7a-9d35-2e7c51b0a9f4")

	allKinds        = []openapi.InspectionKind{openapi.InspectionKindInspection, openapi.InspectionKindPreventive}
	allSubjectTypes = []openapi.SubjectType{
		openapi.SubjectTypeLegalEntity, openapi.SubjectTypeEntrepreneur,
		openapi.SubjectTypeGovernmentBody, openapi.SubjectTypeOfficial,
	}
)

// Inspection is one measure on one subject. A text that the register does not publish is empty.
type Inspection struct {
	ID              uuid.UUID
	RegistryNo      string
	TaxID           string
	SubjectName     string
	SubjectType     openapi.SubjectType
	Region          string
	Kind            openapi.InspectionKind
	SupervisingBody string
	StartDate       time.Time
	EndDate         *time.Time
	LegalBasis      string
	Status          string
	PlanYear        *int
}

// deriveID makes the id a function of the import's key, so a link outlives a reload of the register.
func deriveID(registryNo, taxID string) uuid.UUID {
	return uuid.NewSHA1(idNamespace, []byte(registryNo+"/"+taxID))
}

// deriveSubjectKey returns a positive key for a tax ID, and otherwise a negative hash of the name's words.
func deriveSubjectKey(taxID, name string) int64 {
	// The leading 1 keeps a tax ID's leading zeros significant.
	if key, err := strconv.ParseInt("1"+taxID, 10, 64); taxID != "" && err == nil {
		return key
	}
	return -int64(hashText(joinSortedWords(extractNameWords(name))) >> 1)
}

// joinSortedWords returns one string for all the orders of the same words.
func joinSortedWords(words []string) string {
	return strings.Join(slices.Sorted(slices.Values(words)), " ")
}

func hashText(value string) uint64 {
	hash := fnv.New64a()
	_, _ = hash.Write([]byte(value)) // A hash never returns an error.
	return hash.Sum64()
}
