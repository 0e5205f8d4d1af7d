package appeals_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/appeals"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/offices"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/platform/problem"
	"otklik/server/internal/staff"
)

func TestViewAppeal_OfficerOfEachOffice_SeesOwnSubtreeOnly(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal := f.fileAppealTo(t, f.tree.Regional.ID)
	parentless := officestest.CreateOffice(t, f.Pool, offices.Office{})

	for officeID, expectedErr := range map[uuid.UUID]error{
		f.tree.Federal.ID: nil, f.tree.Regional.ID: nil, f.tree.District.ID: problem.ErrNotFound, parentless.ID: problem.ErrNotFound,
	} {
		_, err := f.service.ViewAppeal(t.Context(), appealstest.CreateOfficer(t, f.Server, officeID).Member, appeal.ID)

		require.ErrorIs(t, err, expectedErr)
	}
}

func TestViewAppeal_AdminOrEditor_IsForbidden(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal := f.fileAppeal(t)

	for _, role := range []staff.Role{staff.RoleAdmin, staff.RoleEditor} {
		_, err := f.service.ViewAppeal(t.Context(), staff.Member{ID: uuid.New(), Role: role}, appeal.ID)

		require.ErrorIs(t, err, problem.ErrForbidden)
	}
}

func TestViewAppeal_ExtendedAppeal_ListsRemainingActions(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref := f.createAppealInReview(t)
	require.NoError(t, f.applyAction(t, f.client, ref.ID, appeals.ActionExtend))

	view, err := f.service.ViewAppeal(t.Context(), f.officer.Member, ref.ID)

	require.NoError(t, err)
	require.Equal(t, []appeals.Action{"answer", "reject", "redirect", "reassign"}, view.Actions)
}

func TestHandleAppeal_ViewDownloadAndChange_AreAudited(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	file := appealstest.NewPDF("scan.pdf")
	appeal := f.fileAppeal(t, file)

	f.officer.RegisterAppeal(t, appeal.ID)
	_, content, err := f.service.OpenStaffAttachment(t.Context(), f.officer.Member, appeal.ID, file.ID)
	require.NoError(t, err)
	require.NoError(t, content.Close())
	_, err = f.service.PrintAppeal(t.Context(), f.officer.Member, appeal.ID)
	require.NoError(t, err)

	var actions []string
	require.NoError(t, f.Pool.QueryRow(t.Context(),
		`SELECT array_agg(action ORDER BY id) FROM audit_log WHERE staff_id = $1 AND target_label = $2`,
		f.officer.Member.ID, appeal.RegistrationNo).Scan(&actions))
	require.Equal(t, []string{"appeal.view", "appeal.register", "appeal.download", "appeal.print"}, actions)
}

func TestReassignAppeal_OfficerOfParentOffice_BecomesAssignee(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref, assignee := f.createAppealInReview(t), appealstest.CreateOfficer(t, f.Server, f.tree.Regional.ID).Member

	require.NoError(t, f.service.ReassignAppeal(t.Context(), f.officer.Member, ref, assignee.ID))

	require.Equal(t, []uuid.UUID{ref.ID}, f.listQueueIDs(t, f.officer, appeals.QueueFilter{AssigneeID: assignee.ID}))
}

func TestReassignAppeal_OfficerWhoCannotReadIt_IsRefused(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref, assignee := f.createAppealInReview(t), appealstest.CreateOfficer(t, f.Server, f.tree.OtherDistrict.ID).Member

	require.ErrorIs(t, f.service.ReassignAppeal(t.Context(), f.officer.Member, ref, assignee.ID), appeals.ErrAssigneeNotAllowed)
}

func TestViewAppeal_UnreadAddition_IsClearedByAssigneeOnly(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	ref, unreadFilter := f.createAppealInReview(t), appeals.QueueFilter{HasUnreadAdditions: true}
	f.addMessage(t, ref.ID, newMessage())

	appealstest.CreateOfficer(t, f.Server, f.tree.Regional.ID).GetRef(t, ref.ID)
	require.Equal(t, []uuid.UUID{ref.ID}, f.listQueueIDs(t, f.officer, unreadFilter))

	f.officer.GetRef(t, ref.ID)
	require.Empty(t, f.listQueueIDs(t, f.officer, unreadFilter))
}
