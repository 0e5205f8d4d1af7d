package appeals_test

import (
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"otklik/server/internal/appeals"
	"otklik/server/internal/appeals/appealstest"
)

func TestListQueue_TypedQuery_FindsClosedAppeal(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.newRequest()
	request.Surname = "Д’Алёшина-Ким"
	appealstest.FileAppeal(t, f.client, request)
	f.withdrawAppeal(t, request.ID)
	f.fileAppeal(t)

	for _, query := range []string{"№ 2027-0000001", "1", " д'алеш ", "Д’АЛЁШИНА КИМ", "Д’Алёшина-Ким Анна Петровна", "Д'Алешина-Ким А.П."} {
		require.Equal(t, []uuid.UUID{request.ID}, f.listQueueIDs(t, f.officer, appeals.QueueFilter{Query: query}), query)
	}
}

func TestListQueue_TwoWordSurname_PrecedesItsFirstWord(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	request := f.newRequest()
	request.Surname += " Ким"
	appealstest.FileAppeal(t, f.client, request)
	other := f.fileAppeal(t)

	require.Equal(t, []uuid.UUID{request.ID, other.ID}, f.listQueueIDs(t, f.officer, appeals.QueueFilter{Query: request.Surname}))
}

func TestListQueue_PunctuationAsQuery_FindsNothing(t *testing.T) {
	t.Parallel()
	f := startFixture(t)
	f.fileAppeal(t)

	for _, query := range []string{"%", "_", "'", `\`, "-", "@limit"} {
		require.Empty(t, f.listQueueIDs(t, f.officer, appeals.QueueFilter{Query: query}), query)
	}
}
