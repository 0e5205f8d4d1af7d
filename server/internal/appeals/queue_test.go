package appeals_test

import (
	"testing"
	"time"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/appeals"
	"otklik/server/internal/appeals/appealstest"
	"otklik/server/internal/offices"
	"otklik/server/internal/offices/officestest"
	"otklik/server/internal/staff"
)

func (f fixture) listQueue(t *testing.T, officer appealstest.Officer, filter appeals.QueueFilter) appeals.Queue {
	t.Helper()
	queue, err := f.service.ListQueue(t.Context(), officer.Member, filter)
	require.NoError(t, err)
	return queue
}

func (f fixture) listQueueIDs(t *testing.T, officer appealstest.Officer, filter appeals.QueueFilter) (ids []uuid.UUID) {
	t.Helper()
	for _, item := range f.listQueue(t, officer, filter).Items {
		ids = append(ids, item.ID)
	}
	return ids
}

func TestListQueue_DefaultScope_PutsEachAppealInNearestStaffedOffice(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	regionalOfficer := appealstest.CreateOfficer(t, f.Server, f.tree.Regional.ID)
	federalOfficer := appealstest.CreateOfficer(t, f.Server, f.tree.Federal.ID)
	staffed, unstaffed := f.fileAppeal(t), f.fileAppealTo(t, f.tree.OtherDistrict.ID)
	parentless := f.fileAppealTo(t, officestest.CreateOffice(t, f.Pool, offices.Office{}).ID)

	require.Equal(t, []uuid.UUID{staffed.ID}, f.listQueueIDs(t, f.officer, appeals.QueueFilter{}))
	require.Equal(t, []uuid.UUID{unstaffed.ID}, f.listQueueIDs(t, regionalOfficer, appeals.QueueFilter{}))
	require.Equal(t, []uuid.UUID{parentless.ID}, f.listQueueIDs(t, federalOfficer, appeals.QueueFilter{}))
}

func TestListQueue_OnlyOfficerDisabled_MovesAppealToOfficeAbove(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal, federalOfficer := f.fileAppeal(t), appealstest.CreateOfficer(t, f.Server, f.tree.Federal.ID)

	require.NoError(t, staff.NewService(f.Pool, f.Clock).DisableMember(t.Context(), uuid.Nil, f.officer.Member.ID))

	require.Equal(t, []uuid.UUID{appeal.ID}, f.listQueueIDs(t, federalOfficer, appeals.QueueFilter{}))
}

func TestListQueue_OpenAppeals_OrdersByNearestDueDate(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	unregistered, registered := f.fileAppeal(t), f.createAppealInReview(t)

	require.Equal(t, []uuid.UUID{registered.ID, unregistered.ID}, f.listQueueIDs(t, f.officer, appeals.QueueFilter{}))
}

func TestListQueue_26Appeals_HasSecondPage(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	for range 25 {
		f.fileAppeal(t)
	}
	last := f.fileAppeal(t)

	require.True(t, f.listQueue(t, f.officer, appeals.QueueFilter{}).HasMore)
	require.Equal(t, []uuid.UUID{last.ID}, f.listQueueIDs(t, f.officer, appeals.QueueFilter{Page: 2}))
}

func TestListQueue_EachFilter_SelectsMatchingAppeals(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	overdue := f.createAppealInReview(t).ID
	f.Clock.AdvanceTime(7 * day)
	dueSoon := f.createAppealInReview(t).ID
	f.Clock.AdvanceTime(27 * day)
	submitted, answered := f.fileAppealTo(t, f.tree.OtherDistrict.ID).ID, f.fileAppeal(t).ID
	f.officer.AnswerAppeal(t, answered)
	regionalOfficer := appealstest.CreateOfficer(t, f.Server, f.tree.Regional.ID)

	for filter, expectedIDs := range map[appeals.QueueFilter][]uuid.UUID{
		{}:                                {overdue, dueSoon, submitted},
		{Status: appeals.StatusSubmitted}: {submitted},
		{Status: appeals.StatusAnswered}:  {answered},
		{AssigneeID: f.officer.Member.ID}: {overdue, dueSoon},
		{IsUnassigned: true}:              {submitted},
		{Due: appeals.DueSoon}:            {dueSoon},
		{Due: appeals.DueOverdue}:         {overdue},
		{OfficeID: f.tree.District.ID}:    {overdue, dueSoon},
	} {
		filter.Scope = appeals.ScopeAll
		require.Equal(t, expectedIDs, f.listQueueIDs(t, regionalOfficer, filter), "%+v", filter)
	}
}

func TestListQueue_OfficesInTwoTimeZones_CountsByEachLocalDate(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	kamchatka := officestest.CreateOffice(t, f.Pool, offices.Office{TimeZone: "Asia/Kamchatka", ParentID: &f.tree.District.ID})
	f.fileAppeal(t)
	f.fileAppeal(t)
	f.fileAppealTo(t, kamchatka.ID)
	f.Clock.SetTime(time.Date(2027, time.April, 14, 15, 0, 0, 0, time.UTC))

	counts := f.listQueue(t, f.officer, appeals.QueueFilter{}).Counts

	require.Equal(t, appeals.QueueCounts{New: 3, DueSoon: 2, Overdue: 1}, counts)
}

func TestListQueue_AppealOutsideSubtree_IsFoundByNoFilter(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	appeal := f.fileAppealTo(t, f.tree.OtherDistrict.ID)

	for _, filter := range []appeals.QueueFilter{
		{Scope: appeals.ScopeAll}, {OfficeID: f.tree.OtherDistrict.ID}, {Query: appeal.RegistrationNo}, {Query: appeal.Surname},
	} {
		queue := f.listQueue(t, f.officer, filter)

		require.Empty(t, queue.Items, "%+v", filter)
		require.Zero(t, queue.Counts, "%+v", filter)
	}
}
