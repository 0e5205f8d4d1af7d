package seed

import (
	"context"

	"github.com/google/uuid"

	"otklik/server/internal/offices"
	"otklik/server/internal/staff"
)

// The test logins of the back office.
const (
	AdminEmail          = "admin@otklik.example"
	EditorEmail         = "editor@otklik.example"
	OfficerEmail        = "officer@otklik.example"
	FederalOfficerEmail = "federal@otklik.example"
)

var staffMembers = []struct {
	email, name string
	role        staff.Role
	officeCode  string
}{
	{AdminEmail, "Ветрова Ирина Павловна", staff.RoleAdmin, ""},
	{EditorEmail, "Ланской Артём Игоревич", staff.RoleEditor, ""},
	{OfficerEmail, "Зорина Марина Олеговна", staff.RoleOfficer, "R77"},
	{FederalOfficerEmail, "Тихомиров Глеб Андреевич", staff.RoleOfficer, "F00"},
	{"belozerov@otklik.example", "Белозёров Денис Романович", staff.RoleOfficer, "R77"},
	{"yantareva@otklik.example", "Янтарёва Ольга Викторовна", staff.RoleOfficer, "R39"},
	{"sopkin@otklik.example", "Сопкин Матвей Юрьевич", staff.RoleOfficer, "R41"},
}

func seedStaff(ctx context.Context, env environment) error {
	env.Clock.SetTime(env.Now.AddDate(-1, 0, 0))
	for _, member := range staffMembers {
		profile := staff.Profile{Name: member.name, Role: member.role}
		if member.officeCode != "" {
			office, err := offices.GetOfficeByCode(ctx, env.Pool, member.officeCode)
			if err != nil {
				return err
			}
			profile.OfficeID = office.ID
		}
		if _, err := env.Services.Staff.CreateMember(ctx, uuid.Nil, member.email, profile); err != nil {
			return err
		}
	}
	return nil
}
