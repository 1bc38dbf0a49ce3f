<resources>
    <string name="widget_name">오늘의 말씀</string>
    <string name="widget_description">날마다 새로운 성경 구절을 보여 줍니다.</string>
</resources>
