package main

import (
	"context"
	"errors"
	"fmt"
	"slices"

	"github.com/google/uuid"
	"github.com/urfave/cli/v3"

	"otklik/server/internal/offices"
	"otklik/server/internal/platform/clock"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/staff"
)

func newStaffCommand() *cli.Command {
	return &cli.Command{Name: "staff", Usage: "manage back-office accounts", Commands: []*cli.Command{{
		Name:   "add",
		Usage:  "create a staff account",
		Action: runStaffAdd,
		Flags: []cli.Flag{
			&cli.StringFlag{Name: "email", Usage: "the `ADDRESS` that receives sign-in codes", Required: true},
			&cli.StringFlag{Name: "role", Usage: "the `ROLE`: admin, editor or officer", Required: true},
			&cli.StringFlag{Name: "office", Usage: "the `CODE` of an officer's office"},
			&cli.StringFlag{Name: "name", Usage: "the `NAME` that applicants see as a reply's author"},
		},
	}}}
}

func runStaffAdd(ctx context.Context, command *cli.Command) error {
	profile := staff.Profile{Name: command.String("name"), Role: staff.Role(command.String("role"))}
	officeCode := command.String("office")
	switch {
	case !slices.Contains(staff.Roles, profile.Role):
		return fmt.Errorf("--role %q is not one of %v", profile.Role, staff.Roles)
	case (profile.Role == staff.RoleOfficer) != (officeCode != ""):
		return errors.New("--office is required with --role officer, and not allowed with another role")
	}
	pool, err := openMigratedPool(ctx)
	if err != nil {
		return err
	}
	defer pool.Close()

	if officeCode != "" {
		office, err := offices.GetOfficeByCode(ctx, pool, officeCode)
		if errors.Is(err, problem.ErrNotFound) {
			return fmt.Errorf("--office %q is not the code of an office", officeCode)
		}
		if err != nil {
			return err
		}
		profile.OfficeID = office.ID
	}
	member, err := staff.NewService(pool, clock.System{}).CreateMember(ctx, uuid.Nil, command.String("email"), profile)
	if refusal, isRefusal := errors.AsType[*problem.Error](err); isRefusal && len(refusal.Fields) > 0 {
		field := refusal.Fields[0]
		return fmt.Errorf("--%s %q is refused: %s", field.Field, command.String(field.Field), field.Code)
	}
	if err != nil {
		return err
	}
	fmt.Fprintf(command.Root().Writer, "Added %s as %s. They sign in at /admin with a code sent to that address.\n", member.Email, member.Role)
	return nil
}
